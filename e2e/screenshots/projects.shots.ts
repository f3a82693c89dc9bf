import type { Project } from '../../src/shared/api/records';
import { getPresetCategoryIds } from '../../test/buildPlannedProject';
import { capture } from '../support/capture';
import { captureWhenShown } from '../support/captureWhenShown';
import {
  buildUniqueProject,
  expect,
  getRelativeDate,
  openProject,
  pressButton,
  signIn,
  test,
} from '../support/fixtures';
import { fillProperty } from '../support/newProjectSteps';

function buildStartedProject(
  overrides: Partial<Project>,
  doneTaskCount: number,
) {
  const records = buildUniqueProject(overrides);
  const task = records.task.map((record, index) =>
    index < doneTaskCount
      ? { ...record, status: 'done' as const, percentDone: 100 }
      : record,
  );
  return { ...records, task };
}

test('Projects before the first sync', async ({ page, account }) => {
  await page.route('**/sync', () => {});
  await signIn(page, account.email);
  await expect(page.getByLabel('Loading')).toBeVisible();
  await capture(page, 'projects-loading');

  await page.route('**/sync', route => route.abort());
  await page.reload();
  await captureWhenShown(page, "Can't load your projects", 'projects-error');
});

test('Projects', async ({ page, account }) => {
  await account.saveRecords(
    buildStartedProject(
      {
        name: 'Bukit Timah bungalow with the annexe and the garden pavilion',
        propertyTypeId: 'bungalow',
        floorAreaSqm: 1000,
        tier: 'premium',
        categoryIds: getPresetCategoryIds('resale_full', 'landed'),
        startDate: getRelativeDate(-400),
        createdAt: '2026-01-01T00:00:00Z',
      },
      Infinity,
    ),
  );
  await account.saveRecords(
    buildUniqueProject({
      name: 'Mum’s kitchen',
      propertyTypeId: 'hdb_3_room',
      floorAreaSqm: 68,
      categoryIds: getPresetCategoryIds('kitchen_and_bathrooms'),
      createdAt: '2026-02-01T00:00:00Z',
    }),
  );
  await account.saveRecords(
    buildStartedProject(
      {
        name: 'Tampines resale',
        floorAreaSqm: 93,
        categoryIds: getPresetCategoryIds('resale_full'),
        startDate: getRelativeDate(-30),
        createdAt: '2026-03-01T00:00:00Z',
      },
      8,
    ),
  );
  await signIn(page, account.email);
  await captureWhenShown(page, 'Handed over', 'projects');
});

test('New project', async ({ page, account }) => {
  await signIn(page, account.email);
  await captureWhenShown(page, 'Start your first renovation', 'projects-empty');

  await pressButton(page, 'New project');
  await captureWhenShown(page, 'Your property', 'step-1-blank');
  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'Give your project a name', 'step-1-errors');
  await fillProperty(page, {
    name: 'Tampines resale',
    group: 'HDB',
    propertyTypeId: 'hdb_4_room',
    floorArea: '990',
    ageYears: '24',
  });
  await captureWhenShown(page, 'Did you mean', 'step-1-wrong-unit');
  await page.getByLabel('Floor area').fill('93');
  await captureWhenShown(page, 'cost about 10% more', 'step-1');

  await pressButton(page, 'Continue');
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'Choose at least one category', 'step-2-error');
  await page.getByRole('checkbox', { name: 'New home' }).click();
  await captureWhenShown(page, 'categories · about', 'step-2');

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full.', 'QuotaExceededError');
    };
  });
  await pressButton(page, 'Continue');
  await captureWhenShown(page, "Couldn't save", 'step-3-error');
});

test('Project settings', async ({ page, account }) => {
  await account.saveRecords(
    buildUniqueProject({
      name: 'Tampines resale',
      categoryIds: getPresetCategoryIds('resale_full'),
      noWorkPeriods: [
        {
          name: 'Contractor’s annual break',
          startDate: getRelativeDate(24),
          endDate: getRelativeDate(33),
        },
      ],
    }),
  );
  await signIn(page, account.email);
  await openProject(page, 'Tampines resale');
  await pressButton(page, 'Project settings');
  await captureWhenShown(page, 'Typical for this type', 'settings');

  await page.getByLabel('Property type').selectOption('hdb_5_room');
  await page
    .getByRole('button', { name: 'Delete project' })
    .scrollIntoViewIfNeeded();
  await captureWhenShown(page, 'Estimate changes from', 'settings-edited');

  await pressButton(page, 'Add no-work period');
  await pressButton(page, 'Add period');
  await captureWhenShown(page, 'Say why work stops', 'settings-no-work-period');
  await pressButton(page, 'Close');

  await pressButton(page, 'Delete project');
  await captureWhenShown(page, "can't be undone", 'settings-delete');
});
