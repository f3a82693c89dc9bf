import { randomUUID } from 'node:crypto';

import { buildList, openInMemoryDevice } from './syncFixtures';
import {
  buildEstimateLine,
  buildExpense,
  buildPhoto,
  buildProject,
  buildTask,
  buildVendor,
  PROJECT_ID,
} from '../../../../test/factories';
import { toCreateEdit } from '../../../../test/TestDevice';
import { getWriteErrorMessage } from '../store/recordLimits';

describe('RecordWriter', () => {
  test('fills the defaults of a new record', async () => {
    const { device, clock } = await openInMemoryDevice();
    clock.setTime(Date.parse('2027-03-01T04:00:00Z'));

    const id = await device.writer.create('expense', PROJECT_ID, {
      amount: 5,
      date: '2027-03-01',
      categoryId: 'fees',
    });

    expect(await device.list('expense')).toMatchObject([
      {
        id,
        note: '',
        paid: false,
        vendorId: null,
        createdAt: '2027-03-01T04:00:00.000Z',
      },
    ]);
  });

  test('coalesces edits to one record into one change', async () => {
    const { device } = await openInMemoryDevice();
    const expense = buildExpense();
    await device.create('expense', expense);
    await device.sync();

    await device.writer.update('expense', PROJECT_ID, expense.id, {
      amount: 110,
    });
    await device.writer.update('expense', PROJECT_ID, expense.id, {
      amount: 120,
      paid: true,
    });

    const queue = await device.session.store.listUnsyncedRecords();
    expect(queue.map(record => record.pending?.fields)).toEqual([
      { amount: 120, paid: true },
    ]);
  });

  test('queues both fields of a pair with one timestamp', async () => {
    const { device, clock } = await openInMemoryDevice();
    const task = buildTask({ status: 'in_progress', percentDone: 20 });
    await device.create('task', task);
    await device.sync();
    const now = clock.getTime() + 5_000;
    clock.setTime(now);

    await device.writer.update('task', PROJECT_ID, task.id, {
      percentDone: 50,
    });

    const [record] = await device.session.store.listUnsyncedRecords();
    expect(record?.pending).toMatchObject({
      fields: { status: 'in_progress', percentDone: 50 },
      timestamps: { status: now, percentDone: now },
    });
  });

  test('applies concurrent edits without losing one', async () => {
    const { device } = await openInMemoryDevice();

    await Promise.all(
      buildList(20, () => device.create('expense', buildExpense())),
    );
    await device.restart();

    expect(await device.list('expense')).toHaveLength(20);
  });

  test('rejects and changes nothing when storage fails', async () => {
    const { device } = await openInMemoryDevice();
    jest
      .spyOn(device.services.keyValueStore, 'setMany')
      .mockRejectedValueOnce(new Error('Disk full'));

    await expect(device.create('expense', buildExpense())).rejects.toThrow(
      'Disk full',
    );

    expect(await device.list('expense')).toEqual([]);
    expect(device.session.syncEngine.getStatus().pendingCount).toBe(1);
  });

  test('saves none of an action when one of its edits names an unknown record', async () => {
    const { device } = await openInMemoryDevice();

    const write = device.writer.write(PROJECT_ID, [
      toCreateEdit('vendor', buildVendor()),
      {
        action: 'update',
        entity: 'task',
        id: 'missing',
        fields: { name: 'Tiling' },
      },
    ]);

    await expect(write).rejects.toThrow('Cannot update unknown task missing.');
    expect(await device.list('vendor')).toEqual([]);
  });

  test('ignores an edit to a deleted record', async () => {
    const { device } = await openInMemoryDevice();
    const expense = buildExpense();
    await device.create('expense', expense);
    await device.writer.delete('expense', PROJECT_ID, expense.id);

    await device.writer.update('expense', PROJECT_ID, expense.id, {
      amount: 120,
    });

    expect(await device.list('expense')).toEqual([]);
  });

  test('keeps a pulled record when the same one is inserted from an upload', async () => {
    const { api, device, userId } = await openInMemoryDevice();
    await device.sync();
    const photo = buildPhoto({ caption: 'Uploaded' });
    api.insertRecords(userId, {
      photo: [{ ...photo, caption: 'Edited elsewhere' }],
    });
    await device.sync();

    await device.writer.insertServerRecord('photo', photo);

    expect(await device.list('photo')).toMatchObject([
      { caption: 'Edited elsewhere' },
    ]);
  });

  test('removes a discarded record that the server never accepted', async () => {
    const { device } = await openInMemoryDevice();
    await device.create('expense', buildExpense({ amount: 0 }));
    await device.sync();

    await device.writer.discardEdits((await device.listRejected())[0]!);
    await device.sync();

    expect(await device.list('expense')).toEqual([]);
    expect(await device.session.store.listUnsyncedRecords()).toEqual([]);
  });

  test('restores a record whose rejected deletion is discarded', async () => {
    const { device } = await openInMemoryDevice();
    const handover = buildTask({
      name: 'Handover',
      isHandover: true,
      durationDays: 1,
    });
    await device.create('task', handover);
    await device.sync();
    await device.writer.delete('task', PROJECT_ID, handover.id);
    await device.sync();

    await device.writer.discardEdits((await device.listRejected())[0]!);

    expect(await device.list('task')).toMatchObject([{ name: 'Handover' }]);
  });
});

describe('record limits', () => {
  test('refuses the 201st vendor in words for the user', async () => {
    const { device } = await openInMemoryDevice();
    await device.create('vendor', ...buildList(200, () => buildVendor()));

    const message = await device
      .create('vendor', buildVendor())
      .catch(getWriteErrorMessage);

    expect(message).toBe(
      'A project can have up to 200 vendors. Delete one to add another.',
    );
  });

  test('accepts a vendor in place of one that the same action deletes', async () => {
    const { device } = await openInMemoryDevice();
    const vendors = buildList(200, () => buildVendor());
    await device.create('vendor', ...vendors);

    await device.writer.write(PROJECT_ID, [
      toCreateEdit('vendor', buildVendor({ name: 'Replacement' })),
      { action: 'delete', entity: 'vendor', id: vendors[0]!.id },
    ]);

    expect(await device.list('vendor')).toContainEqual(
      expect.objectContaining({ name: 'Replacement' }),
    );
  });

  test('refuses the 51st project', async () => {
    const { device } = await openInMemoryDevice();
    const createProject = () =>
      device.create('project', buildProject({ id: randomUUID() }));
    await Promise.all(buildList(49, createProject));

    await expect(createProject()).rejects.toThrow(
      'You can have up to 50 projects.',
    );
  });

  test('counts only the estimate lines in scope', async () => {
    const { device } = await openInMemoryDevice();
    await device.create(
      'estimateLine',
      buildEstimateLine({ categoryId: 'hacking' }),
    );
    await device.create(
      'estimateLine',
      ...buildList(500, () => buildEstimateLine()),
    );

    await expect(
      device.create('estimateLine', buildEstimateLine()),
    ).rejects.toThrow('up to 500 estimate items');
  });
});
