import { createFakeKeyValueStore } from '../../../../test/fakes/fakeKeyValueStore';
import { PendingPhotoStore } from '../application/PendingPhotoStore';

it("reads a long queue within SQLite's 999 variables a statement", async () => {
  const keyValueStore = createFakeKeyValueStore(
    new Map(
      Array.from({ length: 1000 }, (_, index) => [
        `user:mei:pendingPhoto:${index}`,
        JSON.stringify({ id: String(index) }),
      ]),
    ),
  );
  const getMany = jest.spyOn(keyValueStore, 'getMany');

  await new PendingPhotoStore(keyValueStore, 'mei').loadPhotos();

  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([900, 100]);
});
