import { randomUUID } from 'node:crypto';

import { buildList, openDevicePair, syncInOrder } from './syncFixtures';
import {
  createInMemoryBackend,
  createRealBackend,
  signIn,
} from '../../../../test/backends';
import {
  buildExpense,
  buildProject,
  buildTask,
  buildVendor,
} from '../../../../test/factories';
import { TestDevice } from '../../../../test/TestDevice';

describe.each([
  ['the real server', createRealBackend],
  ['the in-memory API', createInMemoryBackend],
])('rejections by %s', (_name, createBackend) => {
  const backend = createBackend();

  test('the later half of a cycle is rejected, and Discard makes the devices agree', async () => {
    const { first, second, projectId } = await openDevicePair(backend);
    const [a, b] = [buildTask({ projectId }), buildTask({ projectId })];
    await first.create('task', a, b);
    await syncInOrder(first, second);
    await first.writer.update('task', projectId, b.id, {
      predecessorIds: [a.id],
    });
    await second.writer.update('task', projectId, a.id, {
      predecessorIds: [b.id],
    });
    await syncInOrder(first, second);
    const rejected = await second.listRejected();
    expect(rejected).toMatchObject([
      { id: a.id, rejection: { code: 'cycle' } },
    ]);

    await second.writer.discardEdits(rejected[0]!);
    await syncInOrder(second, first);

    const tasks = await second.list('task');
    expect(tasks.flatMap(task => task.predecessorIds)).toEqual([a.id]);
    expect(await first.list('task')).toEqual(tasks);
  });

  test('a rejected link is accepted once the other half of its cycle is removed', async () => {
    const { first, second, projectId } = await openDevicePair(backend);
    const a = buildTask({ projectId });
    const b = buildTask({ projectId, predecessorIds: [a.id] });
    await first.create('task', a, b);
    await syncInOrder(first, second);
    await second.writer.update('task', projectId, a.id, {
      predecessorIds: [b.id],
    });
    await second.sync();

    await first.writer.update('task', projectId, b.id, { predecessorIds: [] });
    await syncInOrder(first, second, first);

    expect(
      (await first.list('task')).flatMap(task => task.predecessorIds),
    ).toEqual([b.id]);
  });

  test.each([
    ['31 February', { date: '2027-02-31' }, 'date'],
    ['a NUL character', { note: 'a\0b' }, 'note'],
    ['an amount of 0', { amount: 0 }, 'amount'],
  ])(
    '100 valid changes apply around one with %s',
    async (_case, fields, field) => {
      const { first, second, projectId } = await openDevicePair(backend);
      const expenses = buildList(101, index =>
        buildExpense({ projectId, ...(index === 50 && fields) }),
      );
      await first.create('expense', ...expenses);

      await syncInOrder(first, second);

      expect(await second.list('expense')).toHaveLength(1 + 100);
      expect(await first.listRejected()).toMatchObject([
        {
          id: expenses[50]!.id,
          pending: { fields },
          rejection: { code: 'invalid_field', field },
        },
      ]);
    },
  );

  test('correcting a rejected record syncs it', async () => {
    const { first, second, projectId, expenseId } =
      await openDevicePair(backend);
    await first.writer.update('expense', projectId, expenseId, {
      amount: 0,
      note: 'Deposit',
    });
    await first.sync();

    await first.writer.update('expense', projectId, expenseId, { amount: 75 });
    await syncInOrder(first, second);

    expect(await second.list('expense')).toMatchObject([
      { amount: 75, note: 'Deposit' },
    ]);
  });

  test("a change with another user's id is rejected, and the rest of the queue syncs", async () => {
    const owner = await openDevicePair(backend);
    const device = await TestDevice.open(backend, await signIn(backend));
    const projectId = randomUUID();
    await device.create('project', buildProject({ id: projectId }));
    await device.create(
      'expense',
      buildExpense({ projectId, id: owner.expenseId }),
      buildExpense({ projectId }),
    );

    await device.sync();

    expect(await device.listRejected()).toMatchObject([
      { id: owner.expenseId, rejection: { code: 'forbidden' } },
    ]);
    expect(device.session.syncEngine.getStatus().pendingCount).toBe(0);
  });

  test("a change that refers to another user's record does not block the queue", async () => {
    const owner = await openDevicePair(backend);
    const { first, second, projectId, expenseId } =
      await openDevicePair(backend);
    await first.writer.update('expense', projectId, expenseId, {
      vendorId: owner.expenseId,
    });
    await first.create('vendor', buildVendor({ projectId, name: 'Tiler' }));

    await syncInOrder(first, second);

    expect(await second.list('vendor')).toMatchObject([{ name: 'Tiler' }]);
  });
});
