import {
  buildEstimateLine,
  buildPhoto,
  buildTask,
  catalogue,
  PROJECT_ID,
} from '../../../../test/factories';
import { addCatalogueRoute } from '../../../../test/inMemoryApi/catalogueRoute';
import type { TestDevice } from '../../../../test/TestDevice';
import { SummaryUpdater } from '../SummaryUpdater';
import { openInMemoryDevice } from './syncFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function updateSummary({ session }: TestDevice) {
  const updater = new SummaryUpdater(session.store, session.catalogueCache);
  updater.start();
  await jest.runAllTimersAsync();
  updater.stop();
  return session.store.getSummaries()[PROJECT_ID];
}

describe('SummaryUpdater', () => {
  test("summarises a project's estimate and schedule", async () => {
    const { device } = await openInMemoryDevice();
    await device.writer.update('project', PROJECT_ID, PROJECT_ID, {
      categoryIds: ['flooring'],
    });
    await device.create(
      'estimateLine',
      buildEstimateLine({ benchmarkId: 'vinyl', propertyTypeId: 'hdb_4_room' }),
    );
    await device.create(
      'task',
      buildTask({ durationDays: 4, status: 'in_progress', percentDone: 25 }),
    );

    expect(await updateSummary(device)).toEqual({
      estimateTotalCents: 100_000,
      percentComplete: 25,
      status: 'in_progress',
      handoverDate: '2027-03-04',
      isHandedOver: false,
      coverPhoto: null,
    });
  });

  test('takes the latest progress photo as the cover', async () => {
    const { device } = await openInMemoryDevice();
    const photos = [
      buildPhoto({ takenAt: '2027-03-01T00:00:00.000Z' }),
      buildPhoto({ takenAt: '2027-03-02T00:00:00.000Z' }),
      buildPhoto({ takenAt: '2027-03-03T00:00:00.000Z', kind: 'inspiration' }),
      buildPhoto({ takenAt: '2027-03-04T00:00:00.000Z', kind: 'receipt' }),
    ];
    await Promise.all(
      photos.map(photo => device.writer.insertServerRecord('photo', photo)),
    );

    expect((await updateSummary(device))?.coverPhoto?.id).toBe(photos[1]!.id);
  });

  test('loads no project at start when the summaries are current', async () => {
    const { device } = await openInMemoryDevice();
    await updateSummary(device);
    await device.restart();

    expect(await updateSummary(device)).toBeDefined();
    expect(device.session.store.isProjectLoaded(PROJECT_ID)).toBe(false);
  });

  test('catches up with an edit made just before the app was killed', async () => {
    const { device } = await openInMemoryDevice();
    await updateSummary(device);
    await device.create(
      'task',
      buildTask({ status: 'done', percentDone: 100 }),
    );
    await device.restart();

    expect((await updateSummary(device))?.percentComplete).toBe(100);
  });

  test('follows a catalogue update', async () => {
    const { api, device } = await openInMemoryDevice();
    await updateSummary(device);
    addCatalogueRoute(api, { ...catalogue, benchmarks: [] });
    await device.session.catalogueCache.refreshIfStale(0);

    expect((await updateSummary(device))?.estimateTotalCents).toBe(0);
  });
});
