import {
  buildList,
  DAY_MS,
  loseResponse,
  openDevicePair,
  syncInOrder,
} from './syncFixtures';
import {
  createInMemoryBackend,
  createRealBackend,
} from '../../../../test/backends';
import {
  buildEstimateLine,
  buildExpense,
  buildVendor,
} from '../../../../test/factories';
import { toCreateEdit } from '../../../../test/TestDevice';
import type { RecordEdit } from '../store/applyEdit';
import { diffFields } from '../store/diffFields';

describe.each([
  ['the real server', createRealBackend],
  ['the in-memory API', createInMemoryBackend],
])('sync against %s', (_name, createBackend) => {
  const backend = createBackend();

  test("an open form's new note does not undo another device's amount", async () => {
    const { first, second, projectId, expenseId } =
      await openDevicePair(backend);
    const initialValues = { amount: 100, note: '' };
    await second.writer.update('expense', projectId, expenseId, {
      amount: 650,
    });
    await syncInOrder(second, first);

    const changes = diffFields(initialValues, { amount: 100, note: 'Deposit' });
    await first.writer.update('expense', projectId, expenseId, changes);
    await syncInOrder(first, second);

    const expected = [{ amount: 650, note: 'Deposit' }];
    expect(await first.list('expense')).toMatchObject(expected);
    expect(await second.list('expense')).toMatchObject(expected);
  });

  test('an edit made while the push is in flight survives', async () => {
    const { first, second, projectId } = await openDevicePair(backend);
    const vendor = buildVendor({ projectId });
    const expense = buildExpense({
      projectId,
      amount: 100,
      vendorId: vendor.id,
    });
    await first.create('vendor', vendor);
    await first.create('expense', expense);
    first.interceptNextPush(async send => {
      const response = await send();
      await first.writer.update('expense', projectId, expense.id, {
        amount: 120,
      });
      return response;
    });

    await syncInOrder(first, second);

    for (const device of [first, second]) {
      const expenses = (await device.list('expense')).filter(
        ({ vendorId }) => vendorId,
      );
      expect(expenses).toMatchObject([{ id: expense.id, amount: 120 }]);
    }
  });

  test('a retry after a lost response makes no duplicate and blocks nothing', async () => {
    const { first, second, projectId } = await openDevicePair(backend);
    await first.create('vendor', buildVendor({ projectId, name: 'Tiler' }));
    first.interceptNextPush(loseResponse);
    await expect(first.sync()).rejects.toThrow('Network request failed');

    await first.create('vendor', buildVendor({ projectId, name: 'Painter' }));
    await syncInOrder(first, second);

    const names = (await second.list('vendor')).map(({ name }) => name);
    expect(names.sort()).toEqual(['Painter', 'Tiler']);
  });

  test('a deleted record stays deleted after an offline edit', async () => {
    const { first, second, openDevice, projectId, expenseId } =
      await openDevicePair(backend);
    await first.writer.delete('expense', projectId, expenseId);
    await second.writer.update('expense', projectId, expenseId, {
      amount: 120,
    });
    const newDevice = await openDevice();

    await syncInOrder(first, second, first, newDevice);

    for (const device of [first, second, newDevice]) {
      expect(await device.list('expense')).toEqual([]);
    }
  });

  test('deleting a project deletes a child that arrives later', async () => {
    const { first, second, projectId } = await openDevicePair(backend);
    await first.writer.delete('project', projectId, projectId);
    await second.create('expense', buildExpense({ projectId }));

    await syncInOrder(first, second, first);

    for (const device of [first, second]) {
      expect(await device.list('project')).toEqual([]);
      expect(await device.list('expense')).toEqual([]);
      expect(device.session.syncEngine.getStatus()).toMatchObject({
        pendingCount: 0,
        rejectedCount: 0,
      });
    }
  });

  test('a device whose clock is a day fast does not win against a later edit', async () => {
    const { first, second, projectId, expenseId } =
      await openDevicePair(backend);
    first.clockSkew = DAY_MS;
    await first.writer.update('expense', projectId, expenseId, { amount: 110 });
    await syncInOrder(first, second);

    await second.writer.update('expense', projectId, expenseId, {
      amount: 120,
    });
    await syncInOrder(second, first);

    expect(await first.list('expense')).toMatchObject([{ amount: 120 }]);
    expect(await second.list('expense')).toMatchObject([{ amount: 120 }]);
  });

  test('a device whose clock is a day slow can overwrite what it has seen', async () => {
    const { first, second, projectId, expenseId } =
      await openDevicePair(backend);
    second.clockSkew = -DAY_MS;

    await second.writer.update('expense', projectId, expenseId, {
      amount: 120,
    });
    await syncInOrder(second, first);

    expect(await first.list('expense')).toMatchObject([{ amount: 120 }]);
  });

  test('a device that pulls during concurrent pushes misses nothing', async () => {
    const { first, second, openDevice, projectId } =
      await openDevicePair(backend);
    const reader = await openDevice();

    for (let round = 0; round < 10; round += 1) {
      await first.create(
        'vendor',
        ...buildList(10, () => buildVendor({ projectId })),
      );
      await second.create('vendor', buildVendor({ projectId }));
      await Promise.all([first.sync(), second.sync(), reader.sync()]);
    }
    await reader.sync();

    expect(await reader.list('vendor')).toHaveLength(110);
  });

  test('500 expenses with 2,000 Chinese characters each arrive in requests under 1 MB', async () => {
    const { first, second, projectId } = await openDevicePair(backend);
    const note = '装'.repeat(2000);
    await first.create(
      'expense',
      ...buildList(500, () => buildExpense({ projectId, note })),
    );
    const byteCounts: number[] = [];
    first.intercept = async (send, request) => {
      byteCounts.push((await request.clone().arrayBuffer()).byteLength);
      return send();
    };

    await syncInOrder(first, second);

    const expenses = await second.list('expense');
    expect(expenses.filter(expense => expense.note === note)).toHaveLength(500);
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1_000_000);
  });

  test('a new device pulls every page', async () => {
    const { first, openDevice, projectId } = await openDevicePair(backend);
    await first.create(
      'expense',
      ...buildList(1200, () => buildExpense({ projectId })),
    );
    const newDevice = await openDevice();

    await syncInOrder(first, newDevice);

    expect(await newDevice.list('expense')).toHaveLength(1201);
  });

  test('an expense syncs after its vendor was created and deleted offline', async () => {
    const { first, second, projectId, expenseId } =
      await openDevicePair(backend);
    const vendorId = await first.writer.create('vendor', projectId, {
      name: 'Tiler',
    });
    await first.writer.update('expense', projectId, expenseId, {
      vendorId,
      amount: 120,
    });
    await first.writer.delete('vendor', projectId, vendorId);

    await syncInOrder(first, second);

    expect(await second.list('expense')).toMatchObject([
      { amount: 120, vendorId: null },
    ]);
  });

  test("a generated line does not overwrite another device's edit", async () => {
    const { first, second, projectId } = await openDevicePair(backend);
    const line = buildEstimateLine({ projectId });
    const generation = {
      ...toCreateEdit('estimateLine', line),
      isGenerated: true,
    } as RecordEdit;
    await first.writer.write(projectId, [generation]);
    await first.writer.update('estimateLine', projectId, line.id, {
      rateOverride: 900,
    });
    await second.writer.write(projectId, [generation]);

    await syncInOrder(first, second, first);

    expect(await first.list('estimateLine')).toMatchObject([
      { rateOverride: 900 },
    ]);
    expect(await second.list('estimateLine')).toMatchObject([
      { rateOverride: 900 },
    ]);
  });
});
