import type { Page } from '@playwright/test';

import type { Project, Task } from '../../src/shared/api/records';
import { getPresetCategoryIds } from '../../test/buildPlannedProject';
import { buildHandover, buildTaskNetwork } from '../../test/buildTaskNetwork';
import { buildChangeOrder, buildTask } from '../../test/factories';
import { capture } from '../support/capture';
import { API_URL } from '../support/environment';
import {
  buildUniqueProject,
  expect,
  getRelativeDate,
  openProject,
  openTab,
  pressButton,
  signIn,
  test,
} from '../support/fixtures';
import type { Records, TestAccount } from '../support/TestAccount';

const DONE = { status: 'done', percentDone: 100 } as const;
const FIFTEEN_TASK_SCOPE = [
  'hacking',
  'rewiring',
  'repiping',
  'windows',
  'bathrooms',
  'tiling',
  'aircon',
  'ceiling',
  'flooring',
  'kitchen_cabinets',
  'carpentry',
  'doors',
  'painting',
  'cleaning',
];
const LATE_PROGRESS: Record<string, Partial<Task>> = {
  hacking: DONE,
  rewiring: DONE,
  repiping: DONE,
  windows: { status: 'blocked' },
  bathrooms: { status: 'in_progress', percentDone: 35 },
  aircon: DONE,
};

async function openTimeline(
  page: Page,
  account: TestAccount,
  records: Records & { project: [Project] },
): Promise<void> {
  await account.saveRecords(records);
  await signIn(page, account.email);
  await openProject(page, records.project[0].name, 'Timeline');
}

async function captureZoomLimits(page: Page, name: string): Promise<void> {
  await capture(page, `${name}-weeks`);
  const daysButton = page.getByRole('radio', { name: 'Days' });
  await daysButton.click();
  await expect(daysButton).toBeChecked();
  await capture(page, `${name}-days`);
}

function buildLateProject() {
  const records = buildUniqueProject({
    name: 'Tampines resale',
    categoryIds: FIFTEEN_TASK_SCOPE,
    startDate: getRelativeDate(-20),
    noWorkPeriods: [
      {
        name: "Contractor's break",
        startDate: getRelativeDate(24),
        endDate: getRelativeDate(29),
      },
    ],
  });
  return {
    ...records,
    task: records.task.map(task => ({
      ...task,
      ...LATE_PROGRESS[task.categoryId ?? ''],
    })),
    changeOrder: [
      buildChangeOrder({
        projectId: records.project[0].id,
        status: 'approved',
      }),
    ],
  };
}

test('a chart of 2 tasks', async ({ page, account }) => {
  await openTimeline(
    page,
    account,
    buildUniqueProject({ categoryIds: ['painting'] }),
  );
  await captureZoomLimits(page, 'timeline-2');
});

test('a chart of 15 tasks, running late', async ({ page, account }) => {
  await openTimeline(page, account, buildLateProject());
  await captureZoomLimits(page, 'timeline-15');

  await page.getByRole('radio', { name: 'Weeks' }).click();
  await page.getByTestId('chart-rows').evaluate(element => {
    element.scrollTop = element.scrollHeight;
  });
  await capture(page, 'timeline-15-end');
});

test('a chart of 100 tasks', async ({ page, account }) => {
  const { project } = buildUniqueProject();
  const task = buildTaskNetwork({ projectId: project[0].id, taskCount: 100 });
  await openTimeline(page, account, { project, task });
  await captureZoomLimits(page, 'timeline-100');

  await pressButton(page, /^Skip \d+ public holidays/);
  await capture(page, 'timeline-holidays');
});

test('a new full renovation', async ({ page, account }) => {
  const categoryIds = getPresetCategoryIds('resale_full');
  await openTimeline(page, account, buildUniqueProject({ categoryIds }));
  await capture(page, 'timeline-new');

  await openTab(page, 'Tasks');
  await capture(page, 'tasks-new');

  await page.getByRole('radio', { name: /^Blocked/ }).click();
  await capture(page, 'tasks-filtered-empty');
});

test('an empty schedule', async ({ page, account }) => {
  const { project } = buildUniqueProject();
  const task = [buildHandover({ projectId: project[0].id })];
  await openTimeline(page, account, { project, task });
  await capture(page, 'timeline-empty');
});

test('long names, offline', async ({ page, account }) => {
  const { project } = buildUniqueProject({
    name: 'Blk 123A Tampines Street 86, corner unit with a long name',
  });
  const projectId = project[0].id;
  const first = buildTask({
    projectId,
    name: 'Hack the wall between the kitchen and the service yard, then make good the floor and the ceiling',
    durationDays: 120,
  });
  const second = buildTask({
    projectId,
    name: '安装主卧衣柜和电视墙 🪚',
    durationDays: 30,
    predecessorIds: [first.id],
  });
  const task = [first, second, buildHandover({ projectId })];
  await openTimeline(page, account, { project, task });
  await page.context().setOffline(true);
  await capture(page, 'timeline-long-names');

  await openTab(page, 'Tasks');
  await capture(page, 'tasks-long-names');

  await pressButton(page, /^安装/);
  await capture(page, 'task-long-names');
});

test('the task list and Task detail', async ({ page, account }) => {
  await openTimeline(page, account, buildLateProject());
  await openTab(page, 'Tasks');
  await capture(page, 'tasks');

  await page.getByRole('radio', { name: /^In progress/ }).click();
  await capture(page, 'tasks-in-progress');

  await pressButton(page, /^Bathroom rebuild, /);
  await capture(page, 'task-overdue');

  await pressButton(page, 'Back');
  await openTab(page, 'Timeline');
  await pressButton(page, /^Kitchen tiling, /);
  await page.getByLabel('Working days', { exact: true }).fill('11');
  await capture(page, 'task-critical');

  await pressButton(page, 'Add a task that must finish first');
  await page.getByRole('checkbox', { name: /^Ceilings/ }).click();
  await capture(page, 'task-loop');

  await pressButton(page, 'Done');
  await pressButton(page, 'Delete task');
  await capture(page, 'task-delete');
});

test('a new task and Handover', async ({ page, account }) => {
  await openTimeline(page, account, buildUniqueProject());
  await pressButton(page, /^Handover, /);
  await capture(page, 'task-handover');

  await pressButton(page, 'Back');
  await openTab(page, 'Tasks');
  await pressButton(page, 'Add task');
  await capture(page, 'task-new');

  await page.getByLabel('Working days', { exact: true }).fill('121');
  await pressButton(page, 'Save');
  await capture(page, 'task-invalid');
});

test('edits from another device', async ({ page, account }) => {
  const { project } = buildUniqueProject();
  const projectId = project[0].id;
  const doors = buildTask({ projectId, name: 'Doors' });
  const grilles = buildTask({ projectId, name: 'Grilles' });
  const task = [doors, grilles, buildHandover({ projectId })];
  await openTimeline(page, account, { project, task });

  await page.context().setOffline(true);
  await pressButton(page, /^Doors, /);
  await pressButton(page, 'Add a task that must finish first');
  await page.getByRole('checkbox', { name: /^Grilles/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await account.saveRecords({
    task: [{ ...grilles, predecessorIds: [doors.id] }],
  });
  await page.context().setOffline(false);
  await expect(page.getByText(/^Tasks form a loop/)).toBeVisible();
  await capture(page, 'timeline-loop');

  await pressButton(page, /^Grilles, /);
  await capture(page, 'task-in-loop');

  await fetch(`${API_URL}/projects/${projectId}/tasks/${grilles.id}`, {
    method: 'DELETE',
    headers: { Authorization: `Bearer ${account.token}` },
  });
  // The deletion arrives with the next periodic sync.
  await expect(page.getByText('This task was deleted')).toBeVisible({
    timeout: 60_000,
  });
  await capture(page, 'task-deleted');
});
