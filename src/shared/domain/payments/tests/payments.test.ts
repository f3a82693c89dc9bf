import { buildSchedule } from '../../../../../test/buildSchedule';
import {
  buildDefect,
  buildExpense,
  buildQuote,
  buildTask,
} from '../../../../../test/factories';
import { findPaymentRisks } from '../paymentRisks';
import { getDueDate } from '../stages';
import {
  calculatePercentPaid,
  findNextPayment,
  listExcessiveDeposits,
} from '../summarisePayments';

const tiling = buildTask({ name: 'Tiling', durationDays: 6 });
const doneTiling = { ...tiling, status: 'done', percentDone: 100 };
const stage = buildExpense({
  quoteId: 'quote',
  taskId: tiling.id,
  vendorId: 'vendor',
  date: '2027-01-01',
});

describe('getDueDate', () => {
  test('a stage is due on the last day of its task', () => {
    expect(getDueDate(stage, buildSchedule([tiling]), '2027-03-01')).toBe(
      '2027-03-06',
    );
  });

  test('a stage follows a task that has slipped', () => {
    expect(
      getDueDate(stage, buildSchedule([tiling], '2027-03-08'), '2027-03-08'),
    ).toBe('2027-03-13');
  });

  test('a stage is due at once when its task is done early', () => {
    expect(getDueDate(stage, buildSchedule([doneTiling]), '2027-03-03')).toBe(
      '2027-03-03',
    );
  });

  test('a stage whose task was deleted is due on its own date', () => {
    expect(getDueDate(stage, buildSchedule([]), '2027-03-01')).toBe(
      '2027-01-01',
    );
  });
});

describe('findNextPayment', () => {
  test('returns the unpaid expense that is due first', () => {
    const invoice = buildExpense({ date: '2027-03-04' });

    expect(
      findNextPayment([stage, invoice], buildSchedule([tiling]), '2027-03-01'),
    ).toMatchObject({ expense: invoice, dueDate: '2027-03-04' });
  });

  test('ignores paid expenses and refunds', () => {
    const expenses = [
      buildExpense({ paid: true }),
      buildExpense({ isRefund: true }),
    ];

    expect(
      findNextPayment(expenses, buildSchedule([]), '2027-03-01'),
    ).toBeNull();
  });
});

describe('listExcessiveDeposits', () => {
  const contract = buildQuote({
    status: 'accepted',
    isMainContract: true,
    items: [{ categoryId: 'flooring', amount: 50_000 }],
  });

  function listPercents(payments, quote = contract) {
    const expenses = payments.map(payment =>
      buildExpense({ quoteId: quote.id, date: '2027-02-10', ...payment }),
    );
    return listExcessiveDeposits([quote], expenses, {
      startDate: '2027-03-01',
    }).map(deposit => deposit.percent);
  }

  test('accepts a deposit of exactly 20%', () => {
    expect(listPercents([{ amount: 10_000 }])).toEqual([]);
  });

  test('reports a deposit one cent above 20%', () => {
    expect(listPercents([{ amount: 10_000.01 }])).toEqual([21]);
  });

  test('adds up every payment before the start of work', () => {
    expect(
      listPercents([{ amount: 5_000 }, { amount: 10_000, date: '2027-02-20' }]),
    ).toEqual([30]);
  });

  test('does not count a stage that is tied to a task', () => {
    expect(
      listPercents([{ amount: 5_000 }, { amount: 20_000, taskId: tiling.id }]),
    ).toEqual([]);
  });

  test('counts the first payment of a contract signed after the start', () => {
    expect(listPercents([{ amount: 25_000, date: '2027-03-15' }])).toEqual([
      50,
    ]);
  });

  test('does not apply to a single trade', () => {
    expect(
      listPercents([{ amount: 25_000 }], {
        ...contract,
        isMainContract: false,
      }),
    ).toEqual([]);
  });
});

describe('findPaymentRisks', () => {
  const findRisks = (context = {}) =>
    findPaymentRisks(stage, {
      expenses: [stage],
      defects: [],
      schedule: buildSchedule([doneTiling]),
      ...context,
    });

  test('finds none for a finished task without defects', () => {
    expect(findRisks()).toEqual({ unfinishedTask: null, uncheckedDefects: [] });
  });

  test('names the unfinished task', () => {
    expect(
      findRisks({ schedule: buildSchedule([tiling]) }).unfinishedTask.name,
    ).toBe('Tiling');
  });

  test("lists this vendor's and unassigned defects that are not checked", () => {
    const listed = [
      buildDefect({ vendorId: 'vendor' }),
      buildDefect({ status: 'fixed' }),
    ];
    const defects = [
      ...listed,
      buildDefect({ status: 'checked' }),
      buildDefect({ vendorId: 'other-vendor' }),
    ];

    expect(findRisks({ defects }).uncheckedDefects).toEqual(listed);
  });

  test('lists no defects while another stage is unpaid', () => {
    const expenses = [stage, buildExpense({ quoteId: 'quote' })];

    expect(
      findRisks({ expenses, defects: [buildDefect()] }).uncheckedDefects,
    ).toEqual([]);
  });
});

test.each([
  [2_810_000, 6_448_000, 44],
  [-500, 1_000, 0],
  [500, 0, 0],
])(
  '%i cents paid of a forecast of %i is %i%%',
  (paidCents, forecastCents, expected) => {
    expect(calculatePercentPaid(paidCents, forecastCents)).toBe(expected);
  },
);
