import type { Page } from '@playwright/test';

import { catalogue } from '../test/factories';
import {
  buildUniqueProject,
  expect,
  openProject,
  openTab,
  pressButton,
  signIn,
  test,
} from './support/fixtures';
import { openScopeStep, toggleCategory } from './support/newProjectSteps';

const CONDO = {
  name: 'Marina condo',
  group: 'Condo',
  propertyTypeId: 'condo_3_bedroom',
  floorArea: '100',
  ageYears: '5',
} as const;

// Tall enough for the virtualised list to mount every line of two categories.
test.use({ viewport: { width: 390, height: 1400 } });

function parseDollars(text: string): number {
  return Number(text.replace(/[^\d.]/g, ''));
}

async function createProject(
  page: Page,
  overrides: { name?: string; ageYears?: string } = {},
): Promise<void> {
  await openScopeStep(page, { ...CONDO, ...overrides });
  await toggleCategory(page, 'Flooring');
  await toggleCategory(page, 'Painting');
  await page.getByRole('radio', { name: 'Standard' }).click();
  await pressButton(page, 'Continue');
  await openTab(page, 'Estimate');
}

async function readTotal(page: Page): Promise<number> {
  return parseDollars(await page.getByTestId('estimate-total').innerText());
}

const BENCHMARKS = catalogue.benchmarks.filter(
  ({ propertyTypeId, categoryId }) =>
    propertyTypeId === CONDO.propertyTypeId &&
    ['flooring', 'painting'].includes(categoryId),
);

/** Returns the displayed amount of each of `BENCHMARKS`. */
async function readLineAmounts(page: Page): Promise<number[]> {
  await expect(page.getByTestId('line-amount')).toHaveCount(BENCHMARKS.length);
  return Promise.all(
    BENCHMARKS.map(async ({ item }) => {
      const row = page.getByRole('button', {
        name: item.replace(', per foot run', ''),
      });
      return parseDollars(await row.getByTestId('line-amount').innerText());
    }),
  );
}

test('check 1: a new account sees the empty state and New project', async ({
  page,
  account,
}) => {
  await signIn(page, account.email);

  await expect(page.getByText('Start your first renovation')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New project' })).toBeVisible();
});

test('check 2: the total is the sum of the lines, each quantity × standard rate', async ({
  page,
  account,
}) => {
  await signIn(page, account.email);

  await createProject(page);

  const amounts = await readLineAmounts(page);
  expect(await readTotal(page)).toBe(
    amounts.reduce((sum, amount) => sum + amount),
  );
  BENCHMARKS.forEach(({ unit, qtyPerSqm, rateStandard }, index) => {
    const quantity = unit === 'lot' ? 1 : qtyPerSqm * 100;
    expect(Math.abs(amounts[index]! - quantity * rateStandard)).toBeLessThan(
      0.501,
    );
  });
});

test('check 3: Premium raises the total, with low and high 10% from it', async ({
  page,
  account,
}) => {
  await account.saveRecords(buildUniqueProject({ name: 'Tampines flat' }));
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat', 'Estimate');
  const standardTotal = await readTotal(page);

  await page.getByRole('radio', { name: 'Premium' }).click();

  await expect.poll(() => readTotal(page)).toBeGreaterThan(standardTotal);
  const total = await readTotal(page);
  expect(parseDollars(await page.getByText(/^Low \$/).innerText())).toBe(
    Math.round((total * 9) / 10),
  );
  expect(parseDollars(await page.getByText(/^High \$/).innerText())).toBe(
    Math.round((total * 11) / 10),
  );
});

test('check 4: each amount at age 25 is 1.10 times that at age 5', async ({
  page,
  account,
}) => {
  await signIn(page, account.email);
  await createProject(page);
  const newAmounts = await readLineAmounts(page);
  await page.getByRole('button', { name: 'Back' }).last().click();

  await createProject(page, { name: 'Older condo', ageYears: '25' });

  (await readLineAmounts(page)).forEach((amount, index) => {
    expect(Math.abs(amount - newAmounts[index]! * 1.1)).toBeLessThan(1.06);
  });
});

test('check 5: step 2 refuses to continue without a category', async ({
  page,
  account,
}) => {
  await signIn(page, account.email);
  await openScopeStep(page, CONDO);

  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toHaveText(
    'Choose at least one category of work',
  );
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
});

test('a project created offline reaches a second device', async ({
  page,
  context,
  secondDevice,
  account,
}) => {
  await signIn(page, account.email);
  await expect(page.getByText('Start your first renovation')).toBeVisible();
  await context.setOffline(true);
  await createProject(page);
  const total = await readTotal(page);
  expect(await account.listRecords('project')).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => account.listRecords('task')).toHaveLength(3);
  await signIn(secondDevice, account.email);
  await openProject(secondDevice, CONDO.name, 'Estimate');

  expect(await readTotal(secondDevice)).toBe(total);
  expect(await account.listRecords('estimateLine')).toHaveLength(
    BENCHMARKS.length,
  );
});

test('the server accepts a rate override and a custom line', async ({
  page,
  account,
}) => {
  await account.saveRecords(buildUniqueProject({ name: 'Tampines flat' }));
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat', 'Estimate');

  await pressButton(page, /^Vinyl flooring/);
  await page.getByLabel('Your quantity').fill('50');
  await page.getByLabel('Your rate per m²').fill('60.50');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add item');
  await page.getByLabel('Item', { exact: true }).fill('Platform bed base');
  await page.getByLabel('Category').selectOption('flooring');
  await page.getByLabel('Price', { exact: true }).fill('1,200');
  await pressButton(page, 'Save');

  await expect
    .poll(() => account.listRecords('estimateLine'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          item: 'Vinyl flooring',
          rateOverride: 60.5,
          amount: 3025,
        }),
        expect.objectContaining({
          item: 'Platform bed base',
          benchmarkId: null,
          amount: 1200,
        }),
      ]),
    );
});

test('a project with unsaved settings can be deleted', async ({
  page,
  account,
}) => {
  await account.saveRecords(buildUniqueProject({ name: 'Tampines flat' }));
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat');
  await pressButton(page, 'Project settings');
  await page.getByLabel('Property age').fill('30');

  await pressButton(page, 'Delete project');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Start your first renovation')).toBeVisible();
  await expect.poll(() => account.listRecords('task')).toEqual([]);
});
