/** SYNC_SEQUENCE_COUNT and SYNC_SEED select a longer or another run. */
import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import {
  DAY_MS,
  failRequest,
  loseResponse,
  openDevicePair,
  syncInOrder,
} from './syncFixtures';
import { createRealBackend } from '../../../../test/backends';
import {
  buildExpense,
  buildProject,
  buildTask,
  buildVendor,
} from '../../../../test/factories';
import type { TestDevice } from '../../../../test/TestDevice';
import type { EntityName } from '../../api/records';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 15);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 20_000;
const ENTITIES = ['project', 'task', 'vendor', 'expense'] as const;

/** What the devices saved, to check that agreeing did not mean losing it. */
interface History {
  createdProjectIds: Map<string, string>;
  deletedIds: Set<string>;
  /** Each device has one expense that only it edits, so its last amount must win. */
  ownAmounts: Map<string, number>;
}

interface StepContext {
  device: TestDevice;
  ownExpenseId: string;
  mainProjectId: string;
  /** Selects a record, and supplies a value. */
  value: number;
  history: History;
}

async function pickRecord<Entity extends EntityName>(
  { device, history, value }: StepContext,
  entity: Entity,
  offset = 0,
) {
  // Sorted by creation, because ids are random and a seed must replay.
  const order = [...history.createdProjectIds.keys()];
  const records = (await device.list(entity))
    .filter(({ id }) => !history.ownAmounts.has(id))
    .sort(
      (first, second) => order.indexOf(first.id) - order.indexOf(second.id),
    );
  return records[(value + offset) % records.length];
}

async function pickOwner(context: StepContext) {
  const { id: projectId } = (await pickRecord(context, 'project'))!;
  const id = randomUUID();
  context.history.createdProjectIds.set(id, projectId);
  return { id, projectId };
}

async function deleteRecord(context: StepContext, entity: EntityName) {
  const record = await pickRecord(context, entity);
  if (record && record.id !== context.mainProjectId) {
    context.history.deletedIds.add(record.id);
    await context.device.writer.delete(entity, record.projectId, record.id);
  }
}

function editOwnExpense({
  device,
  history,
  mainProjectId,
  ownExpenseId,
  value,
}: StepContext) {
  history.ownAmounts.set(ownExpenseId, value + 1);
  return device.writer.update('expense', mainProjectId, ownExpenseId, {
    amount: value + 1,
  });
}

async function syncThrough(
  device: TestDevice,
  interceptor: TestDevice['intercept'],
) {
  device.interceptNextPush(interceptor);
  await device
    .sync()
    .catch(error => expect(error.message).toBe('Network request failed'));
  device.intercept = send => send();
}

const STEPS = {
  async createProject({ device, history }) {
    const id = randomUUID();
    history.createdProjectIds.set(id, id);
    await device.create('project', buildProject({ id }));
  },
  createTask: async context =>
    context.device.create('task', buildTask(await pickOwner(context))),
  createVendor: async context =>
    context.device.create('vendor', buildVendor(await pickOwner(context))),
  createExpense: async context =>
    context.device.create('expense', buildExpense(await pickOwner(context))),
  editOwnExpense,
  async editExpense(context) {
    const { device, value } = context;
    const expense = await pickRecord(context, 'expense');
    const vendor = await pickRecord(context, 'vendor');
    if (expense) {
      const vendorId =
        vendor?.projectId === expense.projectId ? vendor.id : null;
      const fields = [
        { amount: value + 1 },
        { note: `Note ${value}` },
        { vendorId },
      ][value % 3]!;
      await device.writer.update(
        'expense',
        expense.projectId,
        expense.id,
        fields,
      );
    }
  },
  async editProgress(context) {
    const task = await pickRecord(context, 'task');
    const percentDone = context.value % 2 ? 100 : 40;
    const status = percentDone === 100 ? 'done' : 'in_progress';
    if (task) {
      await context.device.writer.update('task', task.projectId, task.id, {
        status,
        percentDone,
      });
    }
  },
  async linkTasks(context) {
    const task = await pickRecord(context, 'task');
    const predecessor = await pickRecord(context, 'task', 1);
    if (
      task &&
      predecessor?.projectId === task.projectId &&
      predecessor !== task
    ) {
      await context.device.writer.update('task', task.projectId, task.id, {
        predecessorIds: [predecessor.id],
      });
    }
  },
  deleteRecord: context =>
    deleteRecord(context, ENTITIES[context.value % ENTITIES.length]!),
  sync: ({ device }) => device.sync(),
  dropRequest: ({ device }) => syncThrough(device, failRequest),
  dropResponse: ({ device }) => syncThrough(device, loseResponse),
  editDuringPush: context =>
    syncThrough(context.device, async send => {
      const response = await send();
      await editOwnExpense(context);
      return response;
    }),
  restart: ({ device }) => device.restart(),
  async skewClock({ device, value }) {
    device.clockSkew = [-DAY_MS, -30_000, 0, 30_000, DAY_MS][value % 5]!;
  },
} satisfies Record<string, (context: StepContext) => Promise<void>>;

const stepNames = Object.keys(STEPS) as (keyof typeof STEPS)[];
const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(
      ...stepNames,
      'sync',
      'sync',
      'createTask',
      'linkTasks',
    ),
    deviceIndex: fc.nat(2),
    value: fc.nat(9_999),
  }),
  { maxLength: 60, size: 'max' },
);

/** The user's only way out of a cycle: remove the link, which keeps the task's other edits. */
async function resolveRejections(device: TestDevice): Promise<void> {
  for (const { id, projectId, rejection } of await device.listRejected()) {
    expect(rejection).toMatchObject({ field: 'predecessorIds' });
    await device.writer.update('task', projectId, id, { predecessorIds: [] });
  }
  await device.sync();
}

async function listAllRecords(device: TestDevice) {
  const lists = await Promise.all(ENTITIES.map(entity => device.list(entity)));
  return lists.flat();
}

test(
  'three devices converge after random edits, losses, restarts and clock skew',
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const { first, second, openDevice, projectId, expenseId } =
        await openDevicePair(createRealBackend());
      const devices = [first, second, await openDevice()];
      const ownExpenses = devices.map(() => buildExpense({ projectId }));
      await first.create('expense', ...ownExpenses);
      await syncInOrder(...devices);
      const history: History = {
        createdProjectIds: new Map([
          [projectId, projectId],
          [expenseId, projectId],
        ]),
        deletedIds: new Set(),
        ownAmounts: new Map(ownExpenses.map(({ id, amount }) => [id, amount])),
      };

      for (const { name, deviceIndex, value } of steps) {
        const device = devices[deviceIndex]!;
        const ownExpenseId = ownExpenses[deviceIndex]!.id;
        await STEPS[name]({
          device,
          ownExpenseId,
          mainProjectId: projectId,
          value,
          history,
        });
      }
      await syncInOrder(...devices);
      for (const device of devices) {
        await resolveRejections(device);
      }
      const newDevice = await openDevice();
      await syncInOrder(...devices, newDevice);

      const records = await listAllRecords(newDevice);
      for (const device of devices) {
        expect(await device.session.store.listUnsyncedRecords()).toEqual([]);
        expect(await listAllRecords(device)).toEqual(records);
      }
      const survivingIds = [...history.createdProjectIds]
        .filter(ids => !ids.some(id => history.deletedIds.has(id)))
        .map(([id]) => id);
      expect(records.map(({ id }) => id).sort()).toEqual(
        [...survivingIds, ...history.ownAmounts.keys()].sort(),
      );
      for (const [id, amount] of history.ownAmounts) {
        expect(records.find(record => record.id === id)).toMatchObject({
          amount,
        });
      }
    });

    await fc.assert(property, {
      numRuns: SEQUENCE_COUNT,
      seed: SEED,
      endOnFailure: true,
    });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
