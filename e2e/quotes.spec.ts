import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { sumExpenseCents } from '../src/shared/domain/totals/expenseCents';
import {
  buildEstimateLine,
  buildExpense,
  buildVendor,
} from '../test/factories';
import {
  buildUniqueProject,
  expect,
  getRelativeDate,
  openProject,
  openTab,
  pressButton,
  signIn,
  test,
} from './support/fixtures';

const CATEGORY_IDS = ['electrical', 'flooring', 'painting'];
const DAY_MS = 24 * 60 * 60 * 1000;

/** Electrical $3,000, Flooring $10,000 (tiles $6,000 and vinyl $4,000) and Painting $2,000. */
function buildRenovation(vendorNames: string[]) {
  const plan = buildUniqueProject({
    categoryIds: CATEGORY_IDS,
    startDate: getRelativeDate(1),
  });
  const projectId = plan.project[0].id;
  const buildLine = (categoryId: string, item: string, rateOverride: number) =>
    buildEstimateLine({
      projectId,
      categoryId,
      item,
      rateOverride,
      quantityOverride: 1,
    });
  return {
    ...plan,
    estimateLine: [
      ...plan.estimateLine.map(line => ({ ...line, isExcluded: true })),
      buildLine('electrical', 'New points', 3_000),
      buildLine('flooring', 'Hall tiles', 6_000),
      buildLine('flooring', 'Bedroom vinyl', 4_000),
      buildLine('painting', 'All walls', 2_000),
    ],
    vendor: vendorNames.map(name => buildVendor({ projectId, name })),
  };
}

const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).last();

async function openSection(
  page: Page,
  tab: 'Costs' | 'Tasks',
  section: string | RegExp,
) {
  await openTab(page, tab);
  await page.getByRole('radio', { name: section }).click();
}

async function addQuote(
  page: Page,
  vendorName: string,
  amounts: Record<string, string>,
  options: { isMainContract?: boolean; uncoveredLine?: RegExp } = {},
) {
  await pressButton(page, 'Add quote');
  await page
    .getByLabel('Vendor', { exact: true })
    .selectOption({ label: vendorName });
  if (options.isMainContract) {
    await page.getByRole('switch', { name: 'Main contract' }).click();
  }
  for (const [categoryName, amount] of Object.entries(amounts)) {
    await page
      .getByRole('checkbox', { name: categoryName, exact: true })
      .click();
    await page.getByLabel(`${categoryName} amount`).fill(amount);
  }
  if (options.uncoveredLine) {
    await pressButton(page, /^Estimate lines covered/);
    await page.getByRole('checkbox', { name: options.uncoveredLine }).click();
    await pressButton(page, 'Done');
  }
  await pressButton(page, 'Save');
}

async function payStage(page: Page, name: RegExp, amount?: string) {
  await page.getByRole('button', { name }).filter({ hasText: 'Due' }).click();
  if (amount) {
    await page.getByLabel('Amount paid').fill(amount);
  }
  await pressButton(page, 'Record payment');
}

async function markDone(page: Page, taskNames: string[]) {
  await openSection(page, 'Tasks', /^Tasks/);
  for (const name of taskNames) {
    await page.getByRole('checkbox', { name: `Mark ${name} done` }).click();
    await expect(
      page.getByRole('checkbox', { name: `Mark ${name} done` }),
    ).toBeChecked();
  }
}

async function openQuote(page: Page, vendorName: string) {
  await openSection(page, 'Costs', 'Quotes');
  await pressButton(page, new RegExp(`^${vendorName}`));
}

test('a main contract, from two quotes to handover', async ({
  page,
  account,
}) => {
  await account.saveRecords(buildRenovation(['Oakline', 'Northpoint']));
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat');

  await test.step('the cheaper quote is dearer like for like', async () => {
    await openSection(page, 'Costs', 'Quotes');
    await addQuote(
      page,
      'Oakline',
      { Electrical: '3,200', Flooring: '10,600', Painting: '2,200' },
      { isMainContract: true },
    );
    await addQuote(
      page,
      'Northpoint',
      { Flooring: '12,000', Painting: '2,000' },
      { isMainContract: true },
    );
    await pressButton(page, 'Compare 2 quotes like for like');
    await expect(
      page.getByText(
        'Northpoint looks $2,000 cheaper, but leaves out Electrical.',
      ),
    ).toBeVisible();
    await expect(
      page.getByText('$1,000 below Northpoint for the same work.'),
    ).toBeVisible();
  });

  await test.step('accepting creates the stages, and the deposit is paid in two parts', async () => {
    await pressButton(page, 'Accept a quote');
    await pressButton(page, 'Oakline, $16,000');
    await expect(
      page.getByText('Forecast moves from $15,000 to $16,000'),
    ).toBeVisible();
    await pressButton(page, 'Accept quote');
    await payStage(page, /^Deposit/, '600');
    await expect(page.getByText('$600 paid · $15,400 to go')).toBeVisible();
    await payStage(page, /^Deposit/);
    await expect(page.getByText('$1,600 paid · $14,400 to go')).toBeVisible();
  });

  await test.step('a task slips, and paying ahead of it asks first', async () => {
    await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
    await page.reload();
    await openProject(page, 'Tampines flat');
    await expect(getVisibleText(page, 'Running 6 days late')).toBeVisible();
    await openQuote(page, 'Oakline');
    await payStage(page, /^Start of works/);
    await expect(page.getByText('Pay ahead of the work?')).toBeVisible();
    await pressButton(page, 'Not yet');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
  });

  await test.step('an open defect is shown before the last payment', async () => {
    await markDone(page, ['Electrical', 'Flooring', 'Painting', 'Handover']);
    await openSection(page, 'Tasks', /^Defects/);
    await pressButton(page, 'Add defect');
    await pressButton(page, 'Kitchen');
    await page.getByLabel('What needs fixing?').fill('Chipped tile');
    await pressButton(page, 'Save');
    await openQuote(page, 'Oakline');
    for (const name of [
      /^Start of works/,
      /^Halfway/,
      /^Main works done/,
      /^Handover/,
    ]) {
      await payStage(page, name);
    }
    await expect(page.getByText('Kitchen: Chipped tile')).toBeVisible();
    await pressButton(page, 'Not yet');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
  });

  await test.step('once the defect is checked, the last payment completes the contract', async () => {
    await openSection(page, 'Tasks', /^Defects/);
    await pressButton(page, 'Mark as fixed: Chipped tile');
    await pressButton(page, 'Mark as checked: Chipped tile');
    await openQuote(page, 'Oakline');
    await payStage(page, /^Handover/);
    await expect(page.getByText('$16,000 paid · $0 to go')).toBeVisible();
    await pressButton(page, 'Back');
    await openTab(page, 'Overview');
    await expect(
      getVisibleText(page, '100% paid · 100% of work done'),
    ).toBeVisible();
    await expect
      .poll(async () =>
        sumExpenseCents(
          (await account.listRecords('expense')).filter(
            expense => expense.paid,
          ),
        ),
      )
      .toBe(1_600_000);
  });
});

test('four direct contractors, two of them for Flooring', async ({
  page,
  account,
}) => {
  const records = buildRenovation([
    'Brightline',
    'Tiler Tan',
    'Vinyl Works',
    'Painter Lim',
  ]);
  const deposit = buildExpense({
    projectId: records.project[0].id,
    vendorId: records.vendor[1]!.id,
    amount: 1_000,
    paid: true,
    date: getRelativeDate(-2),
  });
  await account.saveRecords({ ...records, expense: [deposit] });
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat');

  await test.step('each quote is accepted beside the others', async () => {
    await openSection(page, 'Costs', 'Quotes');
    await addQuote(page, 'Brightline', { Electrical: '2,900' });
    await addQuote(
      page,
      'Tiler Tan',
      { Flooring: '6,300' },
      { uncoveredLine: /^Bedroom vinyl/ },
    );
    await addQuote(
      page,
      'Vinyl Works',
      { Flooring: '3,800' },
      { uncoveredLine: /^Hall tiles/ },
    );
    await addQuote(page, 'Painter Lim', { Painting: '2,250' });
    for (const { name } of records.vendor) {
      await openQuote(page, name);
      await pressButton(page, 'Review and accept');
      await expect(page.getByText(/^You have accepted/)).toBeHidden();
      await pressButton(page, 'Accept quote');
      await expect(page.getByText('Edit stages')).toBeVisible();
      await pressButton(page, 'Back');
    }
  });

  await test.step("the Dashboard counts the tiler's deposit once", async () => {
    await openTab(page, 'Overview');
    await expect(
      page.getByRole('progressbar', {
        name: '$1,000 paid and $15,250 committed of a $15,250 forecast',
      }),
    ).toBeVisible();
  });

  await test.step('the assistant has the same figures', async () => {
    await openTab(page, 'Ask');
    await page.getByLabel('Your question').fill('Where do I stand?');
    await pressButton(page, 'Send');
    for (const figure of [
      'Estimate: $15,000',
      'Forecast: $15,250',
      'Committed: $15,250',
      'Paid: $1,000',
    ]) {
      await expect(page.getByText(figure)).toBeVisible();
    }
  });

  await test.step('the exported expenses have the same total', async () => {
    await openTab(page, 'Costs');
    await pressButton(page, 'Share');
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: /CSV/ }).click();
    const [header = [], ...rows] = (
      await readFile(await (await download).path(), 'utf8')
    )
      .trim()
      .split('\r\n')
      .map(line => line.split(','));
    const amountIndex = header.findIndex(name => name.startsWith('Amount'));
    expect(
      rows.reduce((total, row) => total + Number(row[amountIndex]), 0),
    ).toBe(15_250);
  });
});
