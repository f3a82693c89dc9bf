import { failRequest, openInMemoryDevice } from './syncFixtures';
import {
  buildEstimateLine,
  buildExpense,
  buildTask,
  PROJECT_ID,
} from '../../../../test/factories';

describe('derived fields', () => {
  test('reach the server with the edit that changed them', async () => {
    const { api, device, userId } = await openInMemoryDevice();
    await device.create(
      'task',
      buildTask({ durationDays: 7, status: 'in_progress', percentDone: 50 }),
    );

    await device.sync();

    expect(api.listRecords(userId, 'task')).toMatchObject([
      {
        earlyStart: '2027-03-01',
        earlyFinish: '2027-03-08',
        slackDays: 0,
        critical: true,
      },
    ]);
    expect(api.listRecords(userId, 'project')).toMatchObject([
      { status: 'in_progress', percentComplete: 50 },
    ]);
  });

  test("give an unpaid stage its task's finish as the due date", async () => {
    const { api, device, userId } = await openInMemoryDevice();
    const task = buildTask({ durationDays: 7 });
    await device.create('task', task);
    await device.create('expense', buildExpense({ taskId: task.id }));

    await device.sync();

    expect(api.listRecords(userId, 'expense')).toMatchObject([
      { dueDate: '2027-03-08' },
    ]);
  });

  test('give a line outside the scope an amount of 0', async () => {
    const { api, device, userId } = await openInMemoryDevice();
    await device.create(
      'estimateLine',
      buildEstimateLine({ categoryId: 'flooring' }),
    );
    await device.sync();
    expect(api.listRecords(userId, 'estimateLine')).toMatchObject([
      { amount: 1000 },
    ]);

    await device.writer.update('project', PROJECT_ID, PROJECT_ID, {
      categoryIds: ['painting'],
    });
    await device.sync();

    expect(api.listRecords(userId, 'estimateLine')).toMatchObject([
      { amount: 0 },
    ]);
  });

  test('are not written by a device that only pulls', async () => {
    const { api, device, userId } = await openInMemoryDevice();
    await device.sync();
    api.insertRecords(userId, { task: [buildTask()] });

    await device.sync();

    expect(api.listRecords(userId, 'task')).toMatchObject([
      { earlyStart: null },
    ]);
  });

  test("include another device's records once syncProject resolves", async () => {
    const { api, device, userId } = await openInMemoryDevice();
    await device.sync();
    api.insertRecords(userId, { task: [buildTask()] });

    await device.session.syncProject(PROJECT_ID);

    expect(api.listRecords(userId, 'task')).toMatchObject([
      { earlyFinish: '2027-03-05' },
    ]);
  });

  test('include the lines that came from the catalogue once syncProject resolves', async () => {
    const { api, device, userId } = await openInMemoryDevice();

    await device.session.syncProject(PROJECT_ID);

    const amounts = api
      .listRecords(userId, 'estimateLine')
      .map(({ amount }) => amount!);
    expect(amounts.reduce((total, amount) => total + amount)).toBe(
      api.listRecords(userId, 'project')[0]!.forecastSgd,
    );
  });

  test('do not hold back an edit when their calculation fails', async () => {
    const { api, device, userId } = await openInMemoryDevice();
    await device.create('expense', buildExpense({ amount: 120 }));
    jest
      .spyOn(device.session.catalogueCache, 'getCatalogue')
      .mockImplementation(() => {
        throw new TypeError('The catalogue is malformed.');
      });

    await device.sync();

    expect(api.listRecords(userId, 'expense')).toMatchObject([{ amount: 120 }]);
  });

  test('are not counted as changes waiting', async () => {
    const { device } = await openInMemoryDevice();
    const first = buildTask();
    await device.create(
      'task',
      first,
      buildTask({ predecessorIds: [first.id] }),
    );
    await device.sync();
    await device.writer.update('task', PROJECT_ID, first.id, {
      durationDays: 9,
    });
    device.interceptNextPush(failRequest);

    await expect(device.sync()).rejects.toThrow();

    expect(device.session.syncEngine.getStatus().pendingCount).toBe(1);
  });
});
