import { openInMemoryDevice } from './syncFixtures';
import { buildExpense } from '../../../../test/factories';
import { calculateRetryDelay, SyncEngine } from '../sync/SyncEngine';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** An engine that has finished its first sync. `synchroniseRecords` counts only the later ones. */
async function startEngine() {
  const { device } = await openInMemoryDevice();
  const synchroniseRecords = jest.fn(() => device.sync());
  const engine = new SyncEngine(
    device.session.store,
    device.services,
    synchroniseRecords,
  );
  engine.start();
  await jest.advanceTimersByTimeAsync(0);
  await engine.syncNow();
  synchroniseRecords.mockClear();
  return { device, engine, synchroniseRecords, ...device.services };
}

describe('SyncEngine', () => {
  test('syncs once for edits in quick succession', async () => {
    const { device, synchroniseRecords } = await startEngine();

    await device.create('expense', buildExpense());
    await device.create('expense', buildExpense());
    await jest.advanceTimersByTimeAsync(300);

    expect(synchroniseRecords).toHaveBeenCalledTimes(1);
  });

  test('syncs every 30 seconds while the app is active', async () => {
    const { synchroniseRecords } = await startEngine();
    synchroniseRecords.mockResolvedValue();

    await jest.advanceTimersByTimeAsync(90_000);

    expect(synchroniseRecords).toHaveBeenCalledTimes(3);
  });

  test('waits in the background, and syncs on foreground', async () => {
    const { appLifecycle, synchroniseRecords } = await startEngine();
    appLifecycle.setActive(false);
    await jest.advanceTimersByTimeAsync(90_000);
    expect(synchroniseRecords).not.toHaveBeenCalled();

    appLifecycle.setActive(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(synchroniseRecords).toHaveBeenCalledTimes(1);
  });

  test('pushes a fresh edit when the app leaves the foreground', async () => {
    const { appLifecycle, device, synchroniseRecords } = await startEngine();
    await device.create('expense', buildExpense());

    appLifecycle.setActive(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(synchroniseRecords).toHaveBeenCalledTimes(1);
  });

  test('waits while offline, and syncs on reconnect', async () => {
    const { connectivity, device, synchroniseRecords } = await startEngine();
    connectivity.setOnline(false);
    await device.create('expense', buildExpense());
    await jest.advanceTimersByTimeAsync(90_000);
    expect(synchroniseRecords).not.toHaveBeenCalled();

    connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(synchroniseRecords).toHaveBeenCalledTimes(1);
  });

  test('doubles the delay after each failure', async () => {
    const { engine, synchroniseRecords } = await startEngine();
    const random = jest.spyOn(Math, 'random').mockReturnValue(1);
    const times: number[] = [];
    const startTime = jest.now();
    synchroniseRecords.mockImplementation(async () => {
      times.push(jest.now() - startTime);
      throw new Error('Unreachable');
    });

    await expect(engine.syncNow()).rejects.toThrow('Unreachable');
    await jest.advanceTimersByTimeAsync(15_000);
    random.mockRestore();

    expect(times).toEqual([0, 2_000, 6_000, 14_000]);
  });

  test('caps the retry delay at 5 minutes, with jitter over its upper half', () => {
    expect([0, 1].map(jitter => calculateRetryDelay(2000, jitter))).toEqual([
      150_000, 300_000,
    ]);
  });

  test('runs one sync at a time, and one more for all calls made during it', async () => {
    const { engine, synchroniseRecords } = await startEngine();
    synchroniseRecords.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 1_000)),
    );
    void engine.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    void engine.syncNow();
    void engine.syncNow();
    await jest.advanceTimersByTimeAsync(999);
    expect(synchroniseRecords).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(synchroniseRecords).toHaveBeenCalledTimes(2);
  });

  test('starts no sync after stop', async () => {
    const { device, engine, synchroniseRecords } = await startEngine();

    engine.stop();
    await device.create('expense', buildExpense());
    await jest.advanceTimersByTimeAsync(90_000);

    expect(synchroniseRecords).not.toHaveBeenCalled();
  });
});
