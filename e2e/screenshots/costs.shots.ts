import type { Page } from '@playwright/test';

import {
  buildChangeOrder,
  buildExpense,
  buildQuote,
  buildVendor,
} from '../../test/factories';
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
import { drawDemoPhotos, pickPhotos } from '../support/photos';

const NAME = 'Tampines resale';
const CATEGORY_IDS = [
  'hacking',
  'tiling',
  'plumbing',
  'electrical',
  'flooring',
  'carpentry',
  'painting',
];

function buildActiveProject() {
  const records = buildUniqueProject({
    name: NAME,
    categoryIds: CATEGORY_IDS,
    budgetSgd: 45_000,
    startDate: getRelativeDate(-20),
  });
  const projectId = records.project[0].id;
  const designer = buildVendor({
    projectId,
    name: 'Oakline Interiors',
    trade: 'Interior designer',
    phone: '9123 4567',
  });
  const electrician = buildVendor({
    projectId,
    name: 'Brightline Electric',
    trade: 'Electrician',
    phone: '6555 0134',
  });
  const plumber = buildVendor({
    projectId,
    name: 'Flowright',
    trade: 'Plumber',
  });
  const curtainShop = buildVendor({
    projectId,
    name: 'Joo Chiat Curtains',
    trade: '',
  });
  const quote = buildQuote({
    projectId,
    vendorId: designer.id,
    status: 'accepted',
    items: [
      { categoryId: 'carpentry', amount: 12_000 },
      { categoryId: 'flooring', amount: 6000 },
    ],
  });
  const niche = buildChangeOrder({
    projectId,
    title: 'Shower niche',
    costDelta: 480,
    daysDelta: 1,
    status: 'approved',
    reason: 'Agreed on site with the tiler.',
  });
  const stage = {
    projectId,
    quoteId: quote.id,
    vendorId: designer.id,
    categoryId: 'main_contract',
  };
  const paid = (dayCount: number) => ({
    projectId,
    paid: true,
    date: getRelativeDate(dayCount),
  });
  return {
    ...records,
    vendor: [designer, electrician, plumber, curtainShop],
    quote: [quote],
    changeOrder: [
      buildChangeOrder({
        projectId,
        reason: 'Six more sockets for the kitchen island and the study.',
      }),
      niche,
      buildChangeOrder({
        projectId,
        title: 'Skip the feature wall',
        costDelta: -1200,
        daysDelta: 0,
        status: 'rejected',
      }),
    ],
    expense: [
      buildExpense({
        ...stage,
        note: 'Carpentry stage',
        amount: 14_400,
        date: getRelativeDate(4),
        taskId: records.task.find(task => task.categoryId === 'carpentry')!.id,
      }),
      buildExpense({
        projectId,
        date: getRelativeDate(45),
        note: 'Curtains balance',
        amount: 860,
        categoryId: 'furniture',
        vendorId: curtainShop.id,
      }),
      buildExpense({
        projectId,
        date: getRelativeDate(-12),
        note: 'Aircon trunking',
        amount: 1450,
        categoryId: 'aircon',
      }),
      buildExpense({
        ...paid(-2),
        note: 'Rewiring and DB box',
        amount: 6120,
        categoryId: 'electrical',
        vendorId: electrician.id,
      }),
      buildExpense({
        projectId,
        date: getRelativeDate(2),
        note: 'Shower niche',
        amount: 480,
        categoryId: 'tiling',
        changeOrderId: niche.id,
      }),
      buildExpense({
        ...paid(-5),
        note: 'Stainless steel pipes',
        amount: 3800,
        categoryId: 'plumbing',
        vendorId: plumber.id,
      }),
      buildExpense({
        ...paid(-33),
        note: 'Wrong tap returned',
        amount: 189.9,
        isRefund: true,
        categoryId: 'plumbing',
      }),
      buildExpense({ ...paid(-35), amount: 2399, categoryId: 'appliances' }),
      buildExpense({ ...stage, ...paid(-40), note: 'Deposit', amount: 3600 }),
    ],
  };
}

function chooseSegment(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView());
}

test('costs of a new project', async ({ page, account }) => {
  await account.saveRecords(buildUniqueProject({ name: NAME }));
  await signIn(page, account.email);
  await openProject(page, NAME);
  await pressButton(page, 'Set a budget');
  await capture(page, 'costs-budget-sheet');
  await pressButton(page, 'Close');

  await openTab(page, 'Costs');
  await capture(page, 'costs-expenses-empty');
  await pressButton(page, 'Add expense');
  await capture(page, 'costs-expense-new');
  await page.getByLabel('Amount').fill('12,50');
  await pressButton(page, 'Save');
  await capture(page, 'costs-expense-errors');
  await pressButton(page, 'New vendor');
  await capture(page, 'costs-expense-new-vendor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await capture(page, 'costs-expense-discard');
  await pressButton(page, 'Discard');

  await chooseSegment(page, 'Changes');
  await capture(page, 'costs-changes-empty');
  await chooseSegment(page, 'Vendors');
  await capture(page, 'costs-vendors-empty');
});

test('expenses of a project in progress', async ({ page, account }) => {
  await account.saveRecords(buildActiveProject());
  await signIn(page, account.email);
  await openProject(page, NAME);
  await capture(page, 'costs-budget');
  await pressButton(page, /^Forecast/);
  await capture(page, 'costs-forecast');
  await pressButton(page, 'Close');

  await openTab(page, 'Costs');
  await capture(page, 'costs-expenses');
  await pressButton(page, /^Show all \d+$/);
  await capture(page, 'costs-by-category');
  await pressButton(page, /^Plumbing, /);
  await capture(page, 'costs-category');
  await pressButton(page, 'Back');
  await chooseSegment(page, 'By vendor');
  await capture(page, 'costs-by-vendor');
  await scrollToText(page, 'To pay');
  await capture(page, 'costs-expenses-list');
  await pressButton(page, 'Show all 4 unpaid expenses');
  await scrollToText(page, 'To pay');
  await capture(page, 'costs-unpaid-expanded');

  await pressButton(page, /^Carpentry stage/);
  await capture(page, 'costs-expense-stage');
  await pressButton(page, 'Back');
  await pressButton(page, /^Rewiring and DB box/);
  await capture(page, 'costs-expense-edit');
  await pressButton(page, 'Add receipt');
  await pickPhotos(page, 'Take photo', (await drawDemoPhotos()).slice(0, 1));
  await page
    .getByRole('button', { name: 'Receipt photo' })
    .evaluate(element => element.scrollIntoView());
  await capture(page, 'costs-expense-receipt');
  await pressButton(page, 'Delete expense');
  await capture(page, 'costs-expense-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'Search and filter');
  await capture(page, 'costs-search');
  await page.getByLabel('Search expenses').fill('marble');
  await capture(page, 'costs-expenses-no-match');
  await pressButton(page, 'Close search');
  await page.context().setOffline(true);
  await pressButton(page, 'Mark paid: Shower niche');
  await expect(
    page.getByText('Offline · 1 change waiting to sync').last(),
  ).toBeVisible();
  await capture(page, 'costs-offline');
});

test('change orders and vendors', async ({ page, account }) => {
  await account.saveRecords(buildActiveProject());
  await signIn(page, account.email);
  await openProject(page, NAME, 'Costs');
  await chooseSegment(page, 'Changes');
  await capture(page, 'costs-changes');
  await pressButton(page, 'Approve: Extra power points');
  await capture(page, 'costs-change-approve');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Extra power points/);
  await capture(page, 'costs-change-edit');
  await pressButton(page, 'Back');
  await pressButton(page, /^Shower niche/);
  await page.getByLabel('Cost difference').fill('650');
  await capture(page, 'costs-change-linked-expense');
  await pressButton(page, 'Save');

  await chooseSegment(page, 'Vendors');
  await capture(page, 'costs-vendors');
  await pressButton(page, /^Oakline Interiors/);
  await capture(page, 'costs-vendor');
  await pressButton(page, 'Edit vendor');
  await capture(page, 'costs-vendor-edit');
});

test('long names and the largest amounts', async ({ page, account }) => {
  const name = 'Our forever home at Block 123 Tampines Street 45, #12-345 甜蜜';
  const longText =
    'Ang Mo Kio Heritage Carpentry, Joinery and General Contracting Private Limited 宏茂桥木工';
  const records = buildUniqueProject({ name, budgetSgd: 9_999_999.99 });
  const projectId = records.project[0].id;
  const vendor = buildVendor({
    projectId,
    name: longText,
    trade: longText,
    phone: '+65 9123 4567',
  });
  const expense = {
    projectId,
    amount: 10_000_000,
    vendorId: vendor.id,
    note: longText,
    date: getRelativeDate(0),
  };
  await account.saveRecords({
    ...records,
    vendor: [vendor],
    changeOrder: [
      buildChangeOrder({
        projectId,
        title: longText,
        reason: longText,
        costDelta: 10_000_000,
        daysDelta: 365,
      }),
    ],
    expense: [buildExpense({ ...expense, paid: true }), buildExpense(expense)],
  });
  await signIn(page, account.email);
  await openProject(page, name);
  await capture(page, 'costs-long-budget');
  await openTab(page, 'Costs');
  await capture(page, 'costs-long-expenses');
  await chooseSegment(page, 'Changes');
  await pressButton(page, /^Approve: /);
  await capture(page, 'costs-long-approve');
  await pressButton(page, 'Approve change');
  await capture(page, 'costs-long-changes');
  await chooseSegment(page, 'Vendors');
  await capture(page, 'costs-long-vendors');
  await pressButton(page, /^Ang Mo Kio/);
  await capture(page, 'costs-long-vendor');
});
