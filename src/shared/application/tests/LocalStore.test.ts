import { randomUUID } from 'node:crypto';

import { buildList, openInMemoryDevice } from './syncFixtures';
import {
  buildChangeOrder,
  buildDefect,
  buildEstimateLine,
  buildExpense,
  buildPhoto,
  buildProject,
  buildQuote,
  buildTask,
  buildVendor,
  PROJECT_ID,
} from '../../../../test/factories';

describe('LocalStore', () => {
  test('keeps saved records across a restart', async () => {
    const { device } = await openInMemoryDevice();
    await device.create(
      'expense',
      buildExpense({ amount: 19.99, note: '瓷砖 🧱' }),
    );

    await device.restart();

    expect(await device.list('expense')).toMatchObject([
      { amount: 19.99, note: '瓷砖 🧱' },
    ]);
  });

  test('opens by reading one record per project and listing no keys', async () => {
    const { device } = await openInMemoryDevice();
    await device.create('expense', ...buildList(200, () => buildExpense()));
    const getMany = jest.spyOn(device.services.keyValueStore, 'getMany');
    const getAllKeys = jest.spyOn(device.services.keyValueStore, 'getAllKeys');

    await device.restart();

    expect(device.session.store.listProjects()).toMatchObject([
      { name: 'Tampines flat' },
    ]);
    expect(getMany.mock.calls.flat(2)).toHaveLength(1);
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('knows the number of queued changes without loading a project', async () => {
    const { device } = await openInMemoryDevice();
    await device.create('expense', buildExpense(), buildExpense());

    await device.restart();

    expect(device.session.syncEngine.getStatus().pendingCount).toBe(3);
    expect(device.session.store.isProjectLoaded(PROJECT_ID)).toBe(false);
  });

  test('saves an expense in one write of two values, whatever the project holds', async () => {
    const { device } = await openInMemoryDevice();
    await device.create('expense', ...buildList(1000, () => buildExpense()));
    const setMany = jest.spyOn(device.services.keyValueStore, 'setMany');

    await device.create('expense', buildExpense());

    expect(
      setMany.mock.calls.map(([entries]) => Object.keys(entries).length),
    ).toEqual([2]);
    expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(2_000);
  });

  test('loads the largest permitted project on a store that refuses values over 2 MB', async () => {
    const { device } = await openInMemoryDevice();
    const text = '装'.repeat(2000);
    await device.create(
      'expense',
      ...buildList(5000, () => buildExpense({ note: text })),
    );
    await device.create('task', ...buildList(500, () => buildTask()));
    await device.create(
      'estimateLine',
      ...buildList(500, () => buildEstimateLine()),
    );
    await device.create(
      'changeOrder',
      ...buildList(500, () => buildChangeOrder({ reason: text })),
    );
    await device.create(
      'defect',
      ...buildList(500, () => buildDefect({ description: text })),
    );
    await device.create('vendor', ...buildList(200, () => buildVendor()));
    await device.create(
      'quote',
      ...buildList(50, () => buildQuote({ note: text })),
    );
    for (const photo of buildList(300, () => buildPhoto({ caption: text }))) {
      await device.writer.insertServerRecord('photo', photo);
    }

    await device.restart();

    expect(await device.list('expense')).toHaveLength(5000);
    expect(
      device.session.store.getProjectRecords(PROJECT_ID).listStored(),
    ).toHaveLength(7551);
  });

  test("reads a large project within SQLite's 999 variables a statement", async () => {
    const { device } = await openInMemoryDevice();
    await device.create('expense', ...buildList(1000, () => buildExpense()));
    await device.restart();
    const getMany = jest.spyOn(device.services.keyValueStore, 'getMany');

    expect(await device.list('expense')).toHaveLength(1000);
    expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([900, 100]);
  });

  test('lists projects newest first', async () => {
    const { device } = await openInMemoryDevice();

    await device.create(
      'project',
      buildProject({
        id: randomUUID(),
        name: 'Punggol',
        createdAt: '2027-02-20T00:00:00.000Z',
      }),
    );

    expect(device.session.store.listProjects().map(({ name }) => name)).toEqual(
      ['Punggol', 'Tampines flat'],
    );
  });

  test('keeps the identity of a list when another entity changes', async () => {
    const { device } = await openInMemoryDevice();
    await device.create('task', buildTask());
    const records = device.session.store.getProjectRecords(PROJECT_ID);
    const tasks = records.listRecords('task');

    await device.create('expense', buildExpense());

    expect(records.listRecords('task')).toBe(tasks);
  });

  test('keeps the identity of a list when the server acknowledges it', async () => {
    const { device } = await openInMemoryDevice();
    await device.create('expense', buildExpense());
    const records = device.session.store.getProjectRecords(PROJECT_ID);
    const expenses = records.listRecords('expense');

    await device.sync();

    expect(records.listRecords('expense')).toBe(expenses);
  });

  test('reads a reference to a deleted record as none, before and after a restart', async () => {
    const { device } = await openInMemoryDevice();
    const [deleted, kept] = [buildTask(), buildTask()];
    const successor = buildTask({ predecessorIds: [deleted.id, kept.id] });
    await device.create('task', deleted, kept, successor);
    await device.create('expense', buildExpense({ taskId: deleted.id }));
    const readReferences = async () => [
      (await device.list('expense'))[0]!.taskId,
      (await device.list('task')).flatMap(task => task.predecessorIds),
    ];

    await device.writer.delete('task', PROJECT_ID, deleted.id);

    expect(await readReferences()).toEqual([null, [kept.id]]);
    await device.restart();
    expect(await readReferences()).toEqual([null, [kept.id]]);
  });

  test('reads a reference again after the deletion of its record is discarded', async () => {
    const { device } = await openInMemoryDevice();
    const vendor = buildVendor();
    await device.create('vendor', vendor);
    await device.create('expense', buildExpense({ vendorId: vendor.id }));
    await device.sync();
    await device.writer.delete('vendor', PROJECT_ID, vendor.id);

    await device.writer.discardEdits({ ...vendor, entity: 'vendor' });

    expect(await device.list('expense')).toMatchObject([
      { vendorId: vendor.id },
    ]);
  });

  test("erases a deleted project's records from storage", async () => {
    const { device } = await openInMemoryDevice();
    await device.create('expense', buildExpense({ note: 'Private note' }));

    await device.writer.delete('project', PROJECT_ID, PROJECT_ID);

    expect(device.session.store.listProjects()).toEqual([]);
    expect([...device.services.values.values()].join()).not.toMatch(
      /Private note|Tampines flat/,
    );
  });

  test('refuses to open a store of another format version', async () => {
    const { device, userId } = await openInMemoryDevice();
    const { values } = device.services;
    const key = `user:${userId}:manifest`;
    values.set(
      key,
      values.get(key)!.replace('"formatVersion":1', '"formatVersion":2'),
    );

    await expect(device.restart()).rejects.toThrow('formatVersion');
  });
});
