import { createInMemoryBackend } from '../../../../test/backends';
import { buildProject, PROJECT_ID } from '../../../../test/factories';
import { createFakeFileTransfer } from '../../../../test/fakes/fakeFiles';
import { InMemoryApi } from '../../../../test/inMemoryApi/InMemoryApi';
import { TestDevice } from '../../../../test/TestDevice';
import { PhotoLibrary } from '../application/PhotoLibrary';
import { UploadQueue } from '../application/UploadQueue';
import type { PhotoDetails } from '../domain/photoItem';

const DETAILS: PhotoDetails = {
  kind: 'progress',
  source: 'own',
  caption: 'Kitchen',
  taskId: null,
  expenseId: null,
  defectId: null,
  takenAt: '2027-03-01T04:00:00.000Z',
};

/** Advances the fake timers, and lets the requests before and after them finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await flushTasks();
  jest.advanceTimersByTime(durationMs);
  await flushTasks();
}

async function flushTasks(): Promise<void> {
  for (let turnIndex = 0; turnIndex < 30; turnIndex += 1) {
    await new Promise<void>(resolve => setImmediate(resolve));
  }
}

/** A device with one synced project, a photo library and a running upload queue. */
export async function openPhotoDevice() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const api = new InMemoryApi({ getTime: () => Date.now() });
  const credentials = api.createSession('mei@example.com');
  const userId = credentials.user.id;
  api.insertRecords(userId, { project: [buildProject()] });
  const device = await TestDevice.open(createInMemoryBackend(api), credentials);
  await device.sync();

  const transfer = createFakeFileTransfer(device.services.fileStore, api.fetch);
  const uploadFile = jest.fn(transfer.uploadFile);
  const fileTransfer = { ...transfer, uploadFile };
  const services = { ...device.services, fileTransfer };
  const reportUnauthorized = jest.fn();

  function startQueue() {
    const session = { ...device.session, reportUnauthorized };
    const library = new PhotoLibrary(session, services);
    const queue = new UploadQueue(library, session, services);
    queue.start();
    return { library, queue };
  }

  const photoDevice = {
    ...startQueue(),
    api,
    device,
    reportUnauthorized,
    services,
    uploadFile,
    userId,
    async addPhoto(
      details: Partial<PhotoDetails> = {},
      { isDraft = false } = {},
    ) {
      const { library } = photoDevice;
      await library.addPhoto(
        PROJECT_ID,
        'file:///tmp/a.jpg',
        { ...DETAILS, ...details },
        { isDraft },
      );
      const photo = library.pending.listPhotos().at(-1)!;
      await advanceTime();
      return photo;
    },
    listPending: () => photoDevice.library.pending.listPhotos(),
    listServerPhotos: () => api.listRecords(userId, 'photo'),
    countFiles: () => services.fileStore.files.size,
    /** The next upload reaches the server, but its response never arrives. */
    dropNextResponse() {
      uploadFile.mockImplementationOnce(async request => {
        await transfer.uploadFile(request);
        throw new Error('Connection reset');
      });
    },
    /** The next upload stays half sent until the returned function is called. */
    pauseNextUpload() {
      let resume = () => {};
      uploadFile.mockImplementationOnce(async request => {
        request.onProgress(0.5);
        await new Promise<void>(resolve => (resume = resolve));
        return transfer.uploadFile(request);
      });
      return async () => {
        resume();
        await advanceTime();
      };
    },
    async setOnline(isOnline: boolean) {
      api.isReachable = isOnline;
      services.connectivity.setOnline(isOnline);
      await advanceTime();
    },
    async sync() {
      await device.sync();
      await advanceTime();
    },
    async restart() {
      photoDevice.queue.stop();
      await device.restart();
      Object.assign(photoDevice, startQueue());
      await advanceTime();
    },
  };
  return photoDevice;
}

export type PhotoDevice = Awaited<ReturnType<typeof openPhotoDevice>>;
