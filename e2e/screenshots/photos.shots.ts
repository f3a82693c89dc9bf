import type { Page } from '@playwright/test';

import { capture } from '../support/capture';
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
import {
  blockCamera,
  type DemoPhoto,
  drawDemoPhotos,
  pickPhotos,
  uploadPhoto,
} from '../support/photos';
import type { TestAccount } from '../support/TestAccount';

const AGES_IN_DAYS = [9, 8, 0, 30, 9, 8, 7, 0, 0, 0];
const LONG_CAPTION =
  'The tiler says the grout will lighten as it dries. 师傅说填缝剂干了以后颜色会变浅。 '.repeat(
    6,
  );

let demoPhotos: DemoPhoto[];
const getDemoPhoto = (index: number) => demoPhotos[index]!;

test.beforeAll(async () => {
  demoPhotos = await drawDemoPhotos();
});

async function createProject(account: TestAccount, photoCount: number) {
  const records = buildUniqueProject({ startDate: getRelativeDate(-14) });
  await account.saveRecords(records);
  const [project] = records.project;
  for (const [index, ageInDays] of AGES_IN_DAYS.slice(
    0,
    photoCount,
  ).entries()) {
    await uploadPhoto(account, project.id, getDemoPhoto(index), {
      takenAt: `${getRelativeDate(-ageInDays)}T00:0${index}:00+08:00`,
      ...(index > 5 && { taskId: records.task[0]!.id }),
      ...(index === 7 && { caption: LONG_CAPTION }),
    });
  }
  return { project, task: records.task[0]! };
}

async function waitForThumbnails(page: Page) {
  const tiles = page.getByRole('button', {
    name: /^(Progress|Inspiration) photo/,
  });
  await expect(tiles.first().locator('img')).toBeAttached();
  await expect
    .poll(
      async () => (await tiles.count()) - (await tiles.locator('img').count()),
    )
    .toBe(0);
}

async function addPhotos(page: Page, ...indexes: number[]) {
  await pressButton(page, 'Add photo');
  await pickPhotos(page, 'Choose from gallery', indexes.map(getDemoPhoto));
  await pressButton(page, 'Save');
}

test('adding photos', async ({ page, account }) => {
  const { project } = await createProject(account, 0);
  await signIn(page, account.email);
  await openProject(page, project.name, 'Photos');
  await capture(page, 'photos-empty');

  await pressButton(page, 'Add photo');
  await capture(page, 'photos-source');

  await pickPhotos(page, 'Choose from gallery', [0, 1, 2].map(getDemoPhoto));
  await expect(page.getByText('3 new photos')).toBeVisible();
  await capture(page, 'photos-new-several');

  await pressButton(page, 'Remove photo 3');
  await pressButton(page, 'Remove photo 2');
  await capture(page, 'photos-new');

  await pressButton(page, 'Save');
  await page.getByRole('radio', { name: 'Inspiration' }).first().click();
  await expect(page.getByText('No photos match')).toBeVisible();
  await capture(page, 'photos-filtered-empty');

  await blockCamera(page);
  await page.reload();
  await openProject(page, project.name, 'Photos');
  await pressButton(page, 'Add photo');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture(page, 'photos-permission-denied');
});

test('viewing photos', async ({ page, account }) => {
  const { project, task } = await createProject(account, 10);
  await signIn(page, account.email);
  await expect(page.locator('img')).toBeAttached();
  await capture(page, 'photos-project-cover');

  await openProject(page, project.name, 'Photos');
  await waitForThumbnails(page);
  await capture(page, 'photos-grid');

  await pressButton(page, /First coat in the study/);
  await expect(page.getByTestId('current-photo').locator('img')).toHaveCount(2);
  await capture(page, 'photos-viewer');

  await pressButton(page, 'Edit photo');
  await capture(page, 'photos-edit');

  await pressButton(page, 'Back');
  await pressButton(page, 'Next photo');
  await capture(page, 'photos-viewer-long-caption');

  await pressButton(page, 'More');
  await capture(page, 'photos-viewer-full-caption');

  await pressButton(page, 'Less');
  await pressButton(page, 'Delete photo');
  await capture(page, 'photos-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await openTab(page, 'Tasks');
  await page.getByRole('button', { name: task.name }).first().click();
  await page
    .getByRole('button', { name: 'Add photo' })
    .scrollIntoViewIfNeeded();
  await capture(page, 'photos-task');

  await pressButton(page, 'Back');
  await openTab(page, 'Overview');
  await page
    .getByRole('button', { name: /Kitchen cabinets installed/ })
    .scrollIntoViewIfNeeded();
  await capture(page, 'photos-latest');

  await openTab(page, 'Costs');
  await pressButton(page, 'Add expense');
  await pressButton(page, 'Add receipt');
  await pickPhotos(page, 'Take photo', [getDemoPhoto(5)]);
  await page
    .getByRole('button', { name: 'Receipt photo' })
    .scrollIntoViewIfNeeded();
  await capture(page, 'photos-receipt');
});

test('uploads and downloads in trouble', async ({ page, context, account }) => {
  const { project } = await createProject(account, 5);
  await page.route('**/photos/*/file', route => route.abort());
  await page.route('**/photos', route => route.abort());
  await signIn(page, account.email);
  await openProject(page, project.name, 'Photos');
  await addPhotos(page, 7);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({
    timeout: 40_000,
  });
  // The request is never answered.
  await page.route('**/photos', () => {});
  await addPhotos(page, 8, 9);
  await expect(
    page.getByRole('progressbar', { name: 'Uploading' }),
  ).toBeVisible();
  await capture(page, 'photos-uploading');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Inspiration' }).first().click();
  await pressButton(page, /Teal shower wall/);
  await expect(page.getByText("Couldn't load the full photo")).toBeVisible();
  await capture(page, 'photos-viewer-offline');

  await pressButton(page, 'Back');
  await capture(page, 'photos-offline');

  await page.getByRole('radio', { name: 'Progress' }).first().click();
  await page
    .getByRole('button', { name: 'Progress photo', exact: true })
    .nth(2)
    .click({ position: { x: 8, y: 8 } });
  await expect(page.getByText('It is safe on this phone')).toBeVisible();
  await capture(page, 'photos-viewer-not-uploaded');
});
