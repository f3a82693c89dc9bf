import {
  buildDefect,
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
  pressButton,
  signIn,
  test,
} from '../support/fixtures';

const categoryIds = [
  'hacking',
  'electrical',
  'tiling',
  'carpentry',
  'plumbing',
  'painting',
];

function buildCompetingQuotes() {
  const plan = buildUniqueProject({ categoryIds });
  const projectId = plan.project[0].id;
  const oakline = buildVendor({ projectId, name: 'Oakline' });
  const northpoint = buildVendor({ projectId, name: 'Northpoint' });
  const buildContract = (
    vendorId: string,
    amounts: (number | null)[],
    createdAt: string,
  ) =>
    buildQuote({
      projectId,
      vendorId,
      createdAt,
      isMainContract: true,
      date: getRelativeDate(-3),
      items: categoryIds
        .map((categoryId, index) => ({
          categoryId,
          amount: amounts[index] ?? null,
        }))
        .filter(item => item.amount !== 0),
    });
  return {
    ...plan,
    vendor: [oakline, northpoint],
    quote: [
      buildContract(
        oakline.id,
        [4_900, 2_700, 2_900, 11_800, 3_400, null],
        '2027-01-01T00:00:00Z',
      ),
      buildContract(
        northpoint.id,
        [4_400, 0, 3_900, 10_200, 3_300, 2_100],
        '2027-01-02T00:00:00Z',
      ),
    ],
    expense: [
      buildExpense({
        projectId,
        vendorId: oakline.id,
        amount: 8_000,
        paid: true,
        note: 'Booking deposit',
        date: getRelativeDate(-2),
      }),
    ],
    defect: [buildDefect({ projectId })],
  };
}

test('no quotes, and the quote form', async ({ page, account }) => {
  await account.saveRecords(buildUniqueProject({ categoryIds }));
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat', 'Costs');
  await page.getByRole('radio', { name: 'Quotes' }).click();
  await capture(page, 'quotes-empty');

  await pressButton(page, 'Add quote');
  await page.getByRole('checkbox', { name: 'Hacking', exact: true }).click();
  await page.getByLabel('Hacking amount').fill('4900');
  await page.getByRole('checkbox', { name: 'Electrical', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Electrical included' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Choose who gave this quote')).toBeVisible();
  await capture(page, 'quote-form-error');

  await pressButton(page, /^Estimate lines covered/);
  await capture(page, 'quote-covered-lines');
});

test('comparing, accepting and paying', async ({ page, account }) => {
  await account.saveRecords(buildCompetingQuotes());
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat', 'Costs');
  await page.getByRole('radio', { name: 'Quotes' }).click();
  await capture(page, 'quotes-list');

  await pressButton(page, /^Northpoint/);
  await capture(page, 'quote-received');
  await pressButton(page, 'Back');

  await pressButton(page, 'Compare 2 quotes like for like');
  await capture(page, 'quotes-compare');

  await pressButton(page, 'Accept a quote');
  await pressButton(page, /^Oakline, /);
  await expect(page.getByText(/^The deposit is/)).toBeVisible();
  await capture(page, 'quote-accept');

  await page.getByLabel('Stage 4 name').scrollIntoViewIfNeeded();
  await capture(page, 'quote-accept-stages');

  await pressButton(page, 'Accept quote');
  await expect(page.getByText('Edit stages')).toBeVisible();
  await capture(page, 'quote-detail');

  await pressButton(page, /^Wet works done/);
  await capture(page, 'quote-pay-stage');

  await pressButton(page, 'Record payment');
  await expect(page.getByText('Pay ahead of the work?')).toBeVisible();
  await capture(page, 'quote-pay-early');

  await pressButton(page, 'Mark as paid');
  await pressButton(page, 'Edit stages');
  await capture(page, 'quote-edit-stages');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page.getByText('Accept a quote')).toBeVisible();
  await pressButton(page, 'Back');
  await capture(page, 'quotes-list-accepted');
});

test('three quotes with long names and the largest amounts', async ({
  page,
  account,
}) => {
  const plan = buildUniqueProject({ categoryIds });
  const projectId = plan.project[0].id;
  const vendor = [
    'Ah Huat Renovation and Interior Construction Pte Ltd',
    '新加坡金龙装修工程',
    'Oakline',
  ].map(name => buildVendor({ projectId, name }));
  const amounts = [10_000_000, 320_000, 9_800];
  const quote = vendor.map(({ id }, index) =>
    buildQuote({
      projectId,
      vendorId: id,
      createdAt: `2027-01-0${index + 1}T00:00:00Z`,
      items: [{ categoryId: 'carpentry', amount: amounts[index]! }],
    }),
  );
  await account.saveRecords({ ...plan, vendor, quote });
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat', 'Costs');
  await page.getByRole('radio', { name: 'Quotes' }).click();
  await capture(page, 'quotes-list-long');

  await pressButton(page, 'Compare 3 quotes like for like');
  await capture(page, 'quotes-compare-long');
});

test('an overpaid quote, then withdrawn', async ({ page, account }) => {
  const plan = buildUniqueProject();
  const projectId = plan.project[0].id;
  const vendor = buildVendor({ projectId, name: 'Oakline' });
  const quote = buildQuote({
    projectId,
    vendorId: vendor.id,
    status: 'accepted',
  });
  const stage = {
    projectId,
    quoteId: quote.id,
    vendorId: vendor.id,
    paid: true,
    date: getRelativeDate(-2),
  };
  const expense = [
    buildExpense({ ...stage, amount: 12_000, note: 'Full payment' }),
    buildExpense({ ...stage, amount: 300, isRefund: true }),
  ];
  await account.saveRecords({
    ...plan,
    vendor: [vendor],
    quote: [quote],
    expense,
  });
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat');
  await page.getByText('of work done').scrollIntoViewIfNeeded();
  await capture(page, 'dashboard-overpaid');

  await pressButton(page, /^Quote overpaid/);
  await capture(page, 'quote-stages-overpaid');

  await pressButton(page, 'Save');
  await capture(page, 'quote-overpaid');

  await pressButton(page, 'Quote actions');
  await pressButton(page, 'Withdraw quote');
  await capture(page, 'quote-withdraw');

  await pressButton(page, 'Withdraw');
  await capture(page, 'quote-withdrawn');
});
