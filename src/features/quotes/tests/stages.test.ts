import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { buildItemisedQuote } from './sampleEstimate';
import {
  buildPlannedProject,
  getPresetCategoryIds,
} from '../../../../test/buildPlannedProject';
import { buildSchedule } from '../../../../test/buildSchedule';
import { buildExpense } from '../../../../test/factories';
import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { sumExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { listLinkablePayments } from '../domain/listLinkablePayments';
import { proposeStages } from '../domain/proposeStages';
import {
  planAcceptance,
  planPayment,
  planQuoteUpdate,
  planUnpaidStageRemoval,
} from '../domain/stageEdits';

const categoryIds = getPresetCategoryIds('resale_full');
const schedule = buildSchedule(buildPlannedProject({ categoryIds }).task);
const context = {
  schedule,
  today: '2027-03-01',
  clock: createFakeClock(),
  createId: randomUUID,
};
const contract = buildItemisedQuote(
  Object.fromEntries(categoryIds.map(id => [id, null])),
  {
    isMainContract: true,
    status: 'accepted',
    vendorId: 'vendor',
    lumpSum: 60_000,
  },
);

const buildStage = (amount, overrides = {}) =>
  buildExpense({
    amount,
    quoteId: contract.id,
    vendorId: 'vendor',
    categoryId: 'main_contract',
    ...overrides,
  });

function applyExpenseEdits(expenses, edits) {
  const expensesById = new Map(expenses.map(expense => [expense.id, expense]));
  for (const { action, id, fields } of edits.filter(
    edit => edit.entity === 'expense',
  )) {
    if (action === 'delete') {
      expensesById.delete(id);
    } else {
      expensesById.set(
        id,
        buildExpense({ ...expensesById.get(id), id, ...fields }),
      );
    }
  }
  return [...expensesById.values()];
}

const describeStages = drafts =>
  drafts.map(({ name, cents, taskId }) => [
    name,
    cents / 100,
    schedule.taskById.get(taskId)?.name,
  ]);

describe('proposeStages', () => {
  test('gives a main contract five stages tied to its milestones', () => {
    expect(describeStages(proposeStages(contract, schedule.tasks, []))).toEqual(
      [
        ['Deposit', 6_000, undefined],
        ['Start of works', 9_000, 'Hacking'],
        ['Wet works done', 18_000, 'Kitchen tiling'],
        ['Carpentry installed', 21_000, 'Carpentry'],
        ['Handover', 6_000, 'Handover'],
      ],
    );
  });

  test('gives one trade a deposit and a payment on completion', () => {
    expect(
      describeStages(
        proposeStages(
          buildItemisedQuote({ painting: 2_000 }),
          schedule.tasks,
          [],
        ),
      ),
    ).toEqual([
      ['Deposit', 400, undefined],
      ['On completion', 1_600, 'Painting'],
    ]);
  });

  test('proposes nothing when the quote is already paid in full', () => {
    expect(
      proposeStages(contract, schedule.tasks, [
        buildExpense({ amount: 60_000 }),
      ]),
    ).toEqual([]);
  });

  test('stages and recorded payments equal the quote to the cent', () => {
    const property = fc.property(
      fc.integer({ min: 2, max: 1e9 }),
      fc.nat(),
      (totalCents, seed) => {
        const deposit = buildExpense({
          amount: (1 + (seed % (totalCents - 1))) / 100,
        });
        const quote = { ...contract, lumpSum: totalCents / 100 };
        const drafts = proposeStages(quote, schedule.tasks, [deposit]);

        const edits = planAcceptance(
          quote,
          [],
          { linkedPayments: [deposit], drafts },
          context,
        );

        const stages = applyExpenseEdits([deposit], edits).filter(
          expense => expense.quoteId === quote.id,
        );
        expect(sumExpenseCents(stages)).toBe(totalCents);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

test("offers the vendor's payments and unassigned contract payments as deposits", () => {
  const linkable = [
    buildExpense({ vendorId: 'vendor' }),
    buildExpense({ categoryId: 'main_contract' }),
  ];
  const others = [
    buildExpense({ vendorId: 'other' }),
    buildExpense({ categoryId: 'furniture' }),
    buildExpense({ vendorId: 'vendor', changeOrderId: 'order' }),
  ];

  expect(
    listLinkablePayments(contract, [...linkable, ...others], [contract]),
  ).toEqual(linkable);
});

test.each([
  { status: 'withdrawn', expectedCount: 1 },
  { status: 'accepted', expectedCount: 0 },
] as const)(
  "offers $expectedCount payments made on the vendor's $status quote",
  ({ status, expectedCount }) => {
    const earlier = { ...contract, id: randomUUID(), status };
    const deposit = buildStage(500, { quoteId: earlier.id, paid: true });

    expect(
      listLinkablePayments(contract, [deposit], [earlier, contract]),
    ).toHaveLength(expectedCount);
  },
);

describe('revising a quote', () => {
  const paidStage = buildStage(10_000, { paid: true });
  const stages = [paidStage, buildStage(40_000), buildStage(10_000)];
  const revise = (lumpSum, currentStages = stages) =>
    applyExpenseEdits(
      currentStages,
      planQuoteUpdate(contract, { lumpSum }, currentStages, context),
    ).map(stage => stage.amount);

  test('spreads the difference over unpaid stages only', () => {
    expect(revise(65_000)).toEqual([10_000, 44_000, 11_000]);
  });

  test('removes the unpaid stages when the price falls below what is paid', () => {
    expect(revise(9_000)).toEqual([10_000]);
  });

  test('adds a balance when every stage is paid', () => {
    expect(revise(10_500, [paidStage])).toEqual([10_000, 500]);
  });

  test('a new note creates no stage for an unscheduled balance', () => {
    const edits = planQuoteUpdate(
      contract,
      { note: 'Signed' },
      [paidStage],
      context,
    );

    expect(applyExpenseEdits([paidStage], edits)).toEqual([paidStage]);
  });

  test('a new vendor takes over the unpaid stages only', () => {
    const edits = planQuoteUpdate(
      contract,
      { vendorId: 'other' },
      stages,
      context,
    );

    expect(
      applyExpenseEdits(stages, edits).map(stage => stage.vendorId),
    ).toEqual(['vendor', 'other', 'other']);
  });

  test('creates no stage for a quote without a schedule', () => {
    expect(revise(65_000, [])).toEqual([]);
  });
});

test('withdrawing a quote keeps its paid stages', () => {
  const stages = [buildStage(100, { paid: true }), buildStage(200)];

  expect(applyExpenseEdits(stages, planUnpaidStageRemoval(stages))).toEqual([
    stages[0],
  ]);
});

describe('planPayment', () => {
  const stage = buildStage(1_000.1);
  const pay = cents =>
    applyExpenseEdits(
      [stage],
      planPayment(stage, cents, '2027-03-09', randomUUID),
    );

  test('a full payment marks the stage paid on that date', () => {
    expect(pay(100_010)).toMatchObject([
      { amount: 1_000.1, paid: true, date: '2027-03-09' },
    ]);
  });

  test('a part payment splits the stage', () => {
    expect(pay(30_020)).toMatchObject([
      { amount: 699.9, paid: false },
      { amount: 300.2, paid: true, quoteId: contract.id },
    ]);
  });
});
