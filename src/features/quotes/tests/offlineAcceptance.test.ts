import { randomUUID } from 'node:crypto';

import { buildSchedule } from '../../../../test/buildSchedule';
import { buildQuote, PROJECT_ID } from '../../../../test/factories';
import type { TestDevice } from '../../../../test/TestDevice';
import {
  failRequest,
  loseResponse,
  openInMemoryDevice,
  syncInOrder,
} from '../../../shared/application/tests/syncFixtures';
import { toCents } from '../../../shared/domain/money/cents';
import { listStages } from '../../../shared/domain/payments/stages';
import {
  planAcceptance,
  planPayment,
  planUnpaidStageRemoval,
} from '../domain/stageEdits';

const TODAY = '2027-03-01';
const TWO_STAGES = { Deposit: 1_000, Completion: 4_000 };
const THREE_STAGES = { Deposit: 500, Halfway: 2_000, Completion: 2_500 };

const quote = buildQuote({
  items: [{ categoryId: 'flooring', amount: 5_000 }],
});

/** Two synced devices that have received `quote`. */
async function openDevices() {
  const { device: first, openDevice } = await openInMemoryDevice();
  const second = await openDevice();
  await first.create('quote', quote);
  await syncInOrder(first, second);
  return { first, second };
}

async function listQuoteStages(device: TestDevice) {
  return listStages(quote.id, await device.list('expense'));
}

async function acceptQuote(
  device: TestDevice,
  amountByName: Record<string, number>,
) {
  const drafts = Object.entries(amountByName).map(([name, amount]) => ({
    expenseId: null,
    name,
    cents: toCents(amount),
    taskId: null,
  }));
  const context = {
    schedule: buildSchedule([]),
    today: TODAY,
    clock: device.services.clock,
    createId: randomUUID,
  };
  await device.writer.write(
    PROJECT_ID,
    planAcceptance(quote, [], { linkedPayments: [], drafts }, context),
  );
}

async function payStage(device: TestDevice, name: string, amount: number) {
  const stages = await listQuoteStages(device);
  const stage = stages.find(({ note }) => note === name)!;
  await device.writer.write(
    PROJECT_ID,
    planPayment(stage, toCents(amount), TODAY, randomUUID),
  );
}

async function withdrawQuote(device: TestDevice) {
  await device.writer.write(PROJECT_ID, [
    {
      action: 'update',
      entity: 'quote',
      id: quote.id,
      fields: { status: 'withdrawn' },
    },
    ...planUnpaidStageRemoval(await listQuoteStages(device)),
  ]);
}

/** Syncs `devices` in order until they agree, then checks the stages of each, in any order. */
async function expectSyncedStages(devices: TestDevice[], expected: string[]) {
  await syncInOrder(...devices, ...devices, ...devices);
  for (const device of devices) {
    const descriptions = (await listQuoteStages(device)).map(
      ({ note, amount, paid }) => `${note} ${amount} ${paid ? 'paid' : 'due'}`,
    );
    expect(descriptions.sort()).toEqual([...expected].sort());
  }
}

describe('two offline devices accept one quote', () => {
  test('the schedule that reaches the server first is kept', async () => {
    const { first, second } = await openDevices();
    await acceptQuote(first, TWO_STAGES);
    await acceptQuote(second, THREE_STAGES);

    await expectSyncedStages(
      [first, second],
      ['Deposit 1000 due', 'Completion 4000 due'],
    );
  });

  test.each(['first', 'second'] as const)(
    'a stage paid on the %s device is paid on both',
    async payer => {
      const devices = await openDevices();
      await acceptQuote(devices.first, TWO_STAGES);
      await acceptQuote(devices.second, TWO_STAGES);
      await payStage(devices[payer], 'Deposit', 1_000);

      await expectSyncedStages(
        [devices.first, devices.second],
        ['Deposit 1000 paid', 'Completion 4000 due'],
      );
    },
  );

  test('a part payment on the replaced schedule lowers the kept stage', async () => {
    const { first, second } = await openDevices();
    await acceptQuote(first, TWO_STAGES);
    await acceptQuote(second, TWO_STAGES);
    await payStage(second, 'Deposit', 300);

    await expectSyncedStages(
      [first, second],
      ['Deposit 300 paid', 'Deposit 700 due', 'Completion 4000 due'],
    );
  });

  test('a payment made after its schedule synced survives the merge', async () => {
    const { first, second } = await openDevices();
    await acceptQuote(first, TWO_STAGES);
    await first.sync();
    await payStage(first, 'Deposit', 1_000);
    await acceptQuote(second, THREE_STAGES);

    await expectSyncedStages(
      [second, first],
      ['Deposit 1000 paid', 'Completion 4000 due'],
    );
  });

  test('payments on both devices are all kept', async () => {
    const { first, second } = await openDevices();
    await acceptQuote(first, TWO_STAGES);
    await payStage(first, 'Deposit', 1_000);
    await acceptQuote(second, THREE_STAGES);
    await payStage(second, 'Deposit', 500);

    await expectSyncedStages(
      [first, second],
      ['Deposit 1000 paid', 'Deposit 500 paid', 'Completion 4000 due'],
    );
  });

  test('nothing stays due when the first device paid in full', async () => {
    const { first, second } = await openDevices();
    await acceptQuote(first, TWO_STAGES);
    await payStage(first, 'Deposit', 1_000);
    await payStage(first, 'Completion', 4_000);
    await acceptQuote(second, TWO_STAGES);

    await expectSyncedStages(
      [first, second],
      ['Deposit 1000 paid', 'Completion 4000 paid'],
    );
  });

  test("withdrawing and accepting again keeps the other device's payment", async () => {
    const { first, second } = await openDevices();
    await acceptQuote(first, THREE_STAGES);
    await withdrawQuote(first);
    await acceptQuote(first, TWO_STAGES);
    await acceptQuote(second, TWO_STAGES);
    await payStage(second, 'Deposit', 1_000);

    await expectSyncedStages(
      [first, second],
      ['Deposit 1000 paid', 'Completion 4000 due'],
    );
  });

  test('a lost response does not prevent the merge', async () => {
    const { first, second } = await openDevices();
    await acceptQuote(first, TWO_STAGES);
    await first.sync();
    await acceptQuote(second, THREE_STAGES);
    second.interceptNextPush(loseResponse);
    await expect(second.sync()).rejects.toThrow();

    await expectSyncedStages(
      [first, second],
      ['Deposit 1000 due', 'Completion 4000 due'],
    );
  });

  test('a push that fails after the pull does not prevent the merge', async () => {
    const { first, second } = await openDevices();
    await acceptQuote(first, TWO_STAGES);
    await first.sync();
    await acceptQuote(second, THREE_STAGES);
    await second.restart();
    second.interceptNextPush(failRequest);
    await expect(second.sync()).rejects.toThrow();

    await expectSyncedStages(
      [first, second],
      ['Deposit 1000 due', 'Completion 4000 due'],
    );
  });
});

test('part payments of a synced schedule are not taken for a second schedule', async () => {
  const { first, second } = await openDevices();
  await acceptQuote(first, TWO_STAGES);
  await syncInOrder(first, second);
  await payStage(first, 'Deposit', 300);
  await payStage(second, 'Completion', 500);

  await expectSyncedStages(
    [first, second],
    [
      'Deposit 300 paid',
      'Deposit 700 due',
      'Completion 500 paid',
      'Completion 3500 due',
    ],
  );
});
