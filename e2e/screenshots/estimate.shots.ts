import { getPresetCategoryIds } from '../../test/buildPlannedProject';
import { buildEstimateLine } from '../../test/factories';
import { captureWhenShown } from '../support/captureWhenShown';
import {
  buildUniqueProject,
  openProject,
  pressButton,
  signIn,
  test,
} from '../support/fixtures';
import { toggleCategory } from '../support/newProjectSteps';

test('Estimate', async ({ page, account }) => {
  const records = buildUniqueProject({
    name: 'Tampines resale',
    floorAreaSqm: 93,
    ageYears: 24,
    categoryIds: getPresetCategoryIds('resale_full'),
  });
  Object.assign(
    records.task.find(task => task.categoryId === 'hacking')!,
    { status: 'in_progress', percentDone: 40 },
  );
  await account.saveRecords(records);
  await signIn(page, account.email);
  await openProject(page, 'Tampines resale', 'Estimate');
  await captureWhenShown(page, 'Full-height wardrobe', 'estimate');

  await pressButton(page, /^Full-height wardrobe/);
  await page.getByLabel('Your rate per ft run').fill('285.50');
  await captureWhenShown(page, 'Reset to benchmark', 'estimate-line');
  await pressButton(page, 'Save');

  await pressButton(page, 'Add item');
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'Name the item', 'estimate-custom-line-errors');
  await pressButton(page, 'Close');

  await pressButton(page, 'Collapse all');
  await captureWhenShown(page, 'Expand all', 'estimate-collapsed');

  await pressButton(page, 'Edit scope');
  await toggleCategory(page, 'Hacking');
  await captureWhenShown(page, 'Estimate changes from', 'edit-scope');
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'Already started', 'edit-scope-started');
  await pressButton(page, 'Keep on timeline');

  await pressButton(page, 'Where the rates come from');
  await captureWhenShown(page, 'Sources in this estimate', 'rate-sources');
});

test('Estimate with warnings and edits', async ({ page, account }) => {
  const records = buildUniqueProject({
    name: 'Queenstown maisonette',
    propertyTypeId: 'hdb_maisonette',
    floorAreaSqm: 146,
    categoryIds: ['flooring', 'exterior'],
  });
  const [firstLine, secondLine, thirdLine] = records.estimateLine;
  Object.assign(firstLine!, { isExcluded: true });
  Object.assign(secondLine!, { rateOverride: 68 });
  Object.assign(thirdLine!, { rateStandard: thirdLine!.rateStandard - 1 });
  records.estimateLine.push(
    buildEstimateLine({
      projectId: records.project[0].id,
      item: 'Solid teak treads and risers for the staircase, with nosing and three coats of varnish',
      unit: 'unit',
      quantityOverride: 14,
      rateOverride: 185.5,
    }),
  );
  await account.saveRecords(records);
  await signIn(page, account.email);
  await openProject(page, 'Queenstown maisonette', 'Estimate');
  await captureWhenShown(page, 'Update to latest rates', 'estimate-warnings');

  await pressButton(page, /^Update to latest rates/);
  await captureWhenShown(page, 'are kept', 'estimate-update-rates');
  await pressButton(page, 'Cancel');

  await page.getByText('Our rates include GST').scrollIntoViewIfNeeded();
  await captureWhenShown(page, 'No benchmark', 'estimate-edited-lines');

  await pressButton(page, /^Solid teak/);
  await captureWhenShown(page, 'Delete item', 'estimate-custom-line');
});

test('Estimate of the largest home', async ({ page, account }) => {
  await account.saveRecords(
    buildUniqueProject({
      name: 'Bukit Timah bungalow with the annexe and the garden pavilion',
      propertyTypeId: 'bungalow',
      floorAreaSqm: 1000,
      ageYears: 60,
      tier: 'premium',
      categoryIds: getPresetCategoryIds('resale_full', 'landed'),
    }),
  );
  await signIn(page, account.email);
  await openProject(
    page,
    'Bukit Timah bungalow with the annexe and the garden pavilion',
    'Estimate',
  );
  await captureWhenShown(page, 'Estimated total', 'estimate-largest');
});
