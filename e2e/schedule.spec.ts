import type { Locator, Page } from '@playwright/test';

import type { Task } from '../src/shared/api/records';
import palettes from '../src/shared/ui/theme/palettes.json';
import { buildTaskNetwork } from '../test/buildTaskNetwork';
import { pinch, swipe } from './support/chartGestures';
import {
  buildUniqueProject,
  expect,
  openProject,
  pressButton,
  signIn,
  test,
} from './support/fixtures';
import type { TestAccount } from './support/TestAccount';

/** Flooring lasts 1–4 March, Painting 5–10 March, and Handover is on 11 March. */
const START_DATE = '2100-03-01';

async function openTimeline(
  page: Page,
  account: TestAccount,
  buildTasks?: (projectId: string) => Task[],
): Promise<Task[]> {
  const { project, task } = buildUniqueProject({ startDate: START_DATE });
  const tasks = buildTasks?.(project[0].id) ?? task;
  await account.saveRecords({ project, task: tasks });
  await signIn(page, account.email);
  await openProject(page, project[0].name, 'Timeline');
  return tasks;
}

function getLane(page: Page, taskName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${taskName}, `) });
}

async function getCentre(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function getWidth(locator: Locator): Promise<number> {
  return (await locator.boundingBox())!.width;
}

test('check 6: lengthening a critical task by 5 days moves Handover 5 working days', async ({
  page,
  account,
}) => {
  const [flooring] = await openTimeline(page, account);
  const bar = page.getByTestId(`bar-${flooring!.id}`);
  await expect(bar).toHaveAttribute('stroke', palettes.light.destructive);
  await expect(getLane(page, 'Handover')).toHaveAccessibleName(/Thu 11 Mar/);

  const { x, y } = await getCentre(bar);
  await page.touchscreen.tap(x, y);
  await page.getByLabel('Working days', { exact: true }).fill('9');
  await pressButton(page, 'Save');

  await expect(getLane(page, 'Handover')).toHaveAccessibleName(/Wed 17 Mar/);
});

test('check 7: a predecessor that would create a loop is refused', async ({
  page,
  account,
}) => {
  await openTimeline(page, account);

  await getLane(page, 'Flooring').click();
  await pressButton(page, 'Add a task that must finish first');
  await page.getByRole('checkbox', { name: /^Painting/ }).click();
  await expect(page.getByText('This would create a loop')).toBeVisible();
  await pressButton(page, 'Done');
  await page.getByLabel('Name').fill('Vinyl');
  await pressButton(page, 'Save');

  await expect
    .poll(() => account.listRecords('task'))
    .toContainEqual(
      expect.objectContaining({ name: 'Vinyl', predecessorIds: [] }),
    );
});

test('a two-finger pinch zooms to days around the fingers', async ({
  page,
  account,
}) => {
  const [, painting] = await openTimeline(page, account);
  const bar = page.getByTestId(`bar-${painting!.id}`);
  const centre = await getCentre(bar);

  await pinch(page, centre, 40, 260);

  await expect(page.getByRole('radio', { name: 'Days' })).toBeChecked();
  expect((await getCentre(bar)).x).toBeCloseTo(centre.x, -1);
});

test('a two-finger pinch zooms back out to the fitted view', async ({
  page,
  account,
}) => {
  const [flooring] = await openTimeline(page, account);
  const bar = page.getByTestId(`bar-${flooring!.id}`);
  const fittedWidth = await getWidth(bar);
  await page.getByRole('radio', { name: 'Days' }).click();
  await expect.poll(() => getWidth(bar)).toBeGreaterThan(159);

  await pinch(page, { x: 250, y: 400 }, 260, 20);

  await expect.poll(() => getWidth(bar)).toBeCloseTo(fittedWidth, 0);
});

test('a sideways swipe moves the bars and leaves the names', async ({
  page,
  account,
}) => {
  await openTimeline(page, account);
  const name = getLane(page, 'Flooring').getByText('Flooring');
  const nameCentre = await getCentre(name);
  await page.getByRole('radio', { name: 'Days' }).click();
  await expect(
    page.getByRole('button', { name: 'Scroll to Handover' }),
  ).toBeVisible();

  await swipe(page, { x: 380, y: nameCentre.y }, { x: 20, y: nameCentre.y });

  await expect(
    page.getByRole('button', { name: 'Scroll to Flooring' }),
  ).toBeVisible();
  expect(await getCentre(name)).toEqual(nameCentre);
});

test('an upward swipe moves the rows and leaves the axis', async ({
  page,
  account,
}) => {
  await openTimeline(page, account, projectId =>
    buildTaskNetwork({ projectId, taskCount: 40 }),
  );
  const month = page.getByText('Mar 2100', { exact: true });
  const monthCentre = await getCentre(month);

  await swipe(page, { x: 250, y: 650 }, { x: 250, y: 250 });

  await expect(getLane(page, 'Task 1')).not.toBeInViewport();
  expect(await getCentre(month)).toEqual(monthCentre);
});

test('a project under way opens at its first open task', async ({
  page,
  account,
}) => {
  await openTimeline(page, account, projectId =>
    buildTaskNetwork({ projectId, taskCount: 60, linkDistance: 1 }).map(
      (task, index) =>
        index < 30 ? { ...task, status: 'done', percentDone: 100 } : task,
    ),
  );

  await expect(getLane(page, 'Task 31')).toBeInViewport();
});

test('a drag with a mouse does not open the task under it', async ({
  page,
  account,
}) => {
  await openTimeline(page, account);
  await page.getByRole('radio', { name: 'Days' }).click();
  await expect(
    page.getByRole('button', { name: 'Scroll to Handover' }),
  ).toBeVisible();
  const { y } = await getCentre(getLane(page, 'Flooring'));

  await page.mouse.move(380, y);
  await page.mouse.down();
  await page.mouse.move(20, y, { steps: 12 });
  await page.mouse.up();

  await expect(
    page.getByRole('button', { name: 'Scroll to Flooring' }),
  ).toBeVisible();
});

test('500 tasks of 120 days mount only what is near the viewport', async ({
  page,
  account,
}) => {
  await openTimeline(page, account, projectId =>
    buildTaskNetwork({
      projectId,
      taskCount: 500,
      minDurationDays: 120,
      maxDurationDays: 120,
    }),
  );
  await page.getByRole('radio', { name: 'Days' }).click();

  await page.getByTestId('chart-rows').evaluate(element => {
    element.scrollTop = element.scrollHeight;
  });
  await pressButton(page, 'Scroll to Handover');

  await expect(page.getByTestId(/^diamond-/)).toBeInViewport();
  expect(
    await page.getByTestId('gantt-chart').locator('*').count(),
  ).toBeLessThan(600);
});

test("clearing a new task's duration does not move the field", async ({
  page,
  account,
}) => {
  await account.saveRecords(buildUniqueProject());
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat', 'Tasks');
  await pressButton(page, 'Add task');
  const duration = page.getByLabel('Working days', { exact: true });
  const boxBefore = await duration.boundingBox();

  await duration.fill('');

  await expect(page.getByText(/^Handover (stays|moves)/)).toBeHidden();
  expect(await duration.boundingBox()).toEqual(boxBefore);
});
