import { openInMemoryDevice } from './syncFixtures';
import { catalogue } from '../../../../test/factories';
import { addCatalogueRoute } from '../../../../test/inMemoryApi/catalogueRoute';

const HOUR_MS = 3_600_000;
const updatedCatalogue = { ...catalogue, benchmarks: [] };

describe('CatalogueCache', () => {
  test('keeps its copy when the server answers 304', async () => {
    const { catalogueCache } = (await openInMemoryDevice()).device.session;
    const copy = catalogueCache.getCatalogue();

    await catalogueCache.refreshIfStale(0);

    expect(catalogueCache.getCatalogue()).toBe(copy);
  });

  test('stores an updated catalogue for the next start', async () => {
    const { api, device } = await openInMemoryDevice();
    addCatalogueRoute(api, updatedCatalogue);

    await device.session.catalogueCache.refreshIfStale(0);
    await device.restart();

    expect(device.session.catalogueCache.getCatalogue().benchmarks).toEqual([]);
  });

  test('revalidates at most once an hour', async () => {
    const { api, device } = await openInMemoryDevice();
    api.requestLog.length = 0;

    for (const now of [0, HOUR_MS - 1, HOUR_MS]) {
      await device.session.catalogueCache.refreshIfStale(now);
    }

    expect(api.requestLog).toEqual(['GET /catalogue', 'GET /catalogue']);
  });
});
