import { advanceTime, openPhotoDevice, type PhotoDevice } from './photoDevice';
import { buildTask } from '../../../../test/factories';

let phone: PhotoDevice;

beforeEach(async () => {
  phone = await openPhotoDevice();
});

afterEach(() => phone.queue.stop());

function respondWith(status: number) {
  phone.uploadFile.mockResolvedValue({ status, body: '' });
}

async function exhaustRetries() {
  for (const delayMs of [2_000, 4_000, 8_000]) {
    await advanceTime(delayMs);
  }
}

it('turns an uploaded photo into a record', async () => {
  const { id } = await phone.addPhoto();

  expect(await phone.device.list('photo')).toMatchObject([
    { id, caption: 'Kitchen', width: 2000 },
  ]);
  expect(phone.listPending()).toEqual([]);
});

it('omits null fields, which FormData would send as the text "null"', async () => {
  await phone.addPhoto({ taskId: null });

  expect(phone.uploadFile.mock.calls[0]![0].fields).not.toHaveProperty(
    'taskId',
  );
});

it('pushes a new task before uploading its photo', async () => {
  const task = buildTask();
  await phone.device.create('task', task);

  await phone.addPhoto({ taskId: task.id });

  expect(phone.listServerPhotos()).toMatchObject([{ taskId: task.id }]);
});

it('uploads one photo at a time and reports its progress', async () => {
  phone.pauseNextUpload();

  const first = await phone.addPhoto();
  const second = await phone.addPhoto();

  expect(phone.queue.getProgress(first.id)).toBe(0.5);
  expect(phone.queue.getProgress(second.id)).toBeNull();
});

it('uploads a photo that was added offline before a restart', async () => {
  await phone.setOnline(false);
  const { id } = await phone.addPhoto();
  await phone.restart();

  await phone.setOnline(true);

  expect(phone.listServerPhotos()).toMatchObject([{ id }]);
});

it('counts waiting photos in the sync status', async () => {
  await phone.setOnline(false);

  await phone.addPhoto();

  expect(phone.device.session.syncEngine.getStatus().pendingPhotoCount).toBe(1);
});

it('makes no attempt while offline', async () => {
  await phone.setOnline(false);
  await phone.addPhoto();

  await advanceTime(3_600_000);

  expect(phone.uploadFile).not.toHaveBeenCalled();
});

it.each([
  ['the connection drops', () => phone.services.connectivity.setOnline(false)],
  ['the app is left', () => phone.services.appLifecycle.setActive(false)],
])('uses no retry when %s during an upload', async (_cause, interrupt) => {
  phone.uploadFile.mockImplementationOnce(async () => {
    interrupt();
    throw new Error('Network request failed');
  });

  await phone.addPhoto();

  expect(phone.listPending()).toMatchObject([{ failureCount: 0 }]);
});

it('waits before a retry', async () => {
  respondWith(503);
  await phone.addPhoto();

  await advanceTime(1_999);

  expect(phone.uploadFile).toHaveBeenCalledTimes(1);
});

it('stops after three retries', async () => {
  respondWith(503);
  await phone.addPhoto();

  await exhaustRetries();
  await advanceTime(3_600_000);

  expect(phone.uploadFile).toHaveBeenCalledTimes(4);
  expect(phone.listPending()).toMatchObject([{ failure: 'transfer' }]);
});

it('keeps a failure across a restart', async () => {
  respondWith(503);
  await phone.addPhoto();
  await exhaustRetries();

  await phone.restart();

  expect(phone.listPending()).toMatchObject([{ failure: 'transfer' }]);
});

it('gives a manual retry three more automatic ones', async () => {
  respondWith(503);
  const { id } = await phone.addPhoto();
  await exhaustRetries();

  await phone.queue.retryUpload(id);
  await exhaustRetries();

  expect(phone.uploadFile).toHaveBeenCalledTimes(8);
});

it.each([
  [409, 'limit'],
  [413, 'refused'],
  [422, 'refused'],
])('does not retry after status %i', async (status, failure) => {
  respondWith(status);
  await phone.addPhoto();

  await exhaustRetries();

  expect(phone.uploadFile).toHaveBeenCalledTimes(1);
  expect(phone.listPending()).toMatchObject([{ failure }]);
});

it('continues with the next photo after a refused one', async () => {
  phone.uploadFile.mockResolvedValueOnce({ status: 422, body: '' });
  await phone.addPhoto();

  const { id } = await phone.addPhoto();

  expect(phone.listServerPhotos()).toMatchObject([{ id }]);
});

it('does not blame the file when the server refused its task', async () => {
  const task = buildTask({ predecessorIds: [buildTask().id] });
  await phone.device.create('task', task);

  await phone.addPhoto({ taskId: task.id });

  expect(phone.listPending()).toMatchObject([{ failure: 'rejectedReference' }]);
});

it('reports a missing file without a request', async () => {
  await phone.setOnline(false);
  await phone.addPhoto();
  phone.services.fileStore.files.clear();

  await phone.setOnline(true);

  expect(phone.uploadFile).not.toHaveBeenCalled();
  expect(phone.listPending()).toMatchObject([{ failure: 'missingFile' }]);
});

it('keeps the photo for the next sign-in after a 401', async () => {
  respondWith(401);

  await phone.addPhoto();

  expect(phone.reportUnauthorized).toHaveBeenCalledTimes(1);
  expect(phone.listPending()).toMatchObject([{ failureCount: 0 }]);
});

it('creates one photo when a response is lost', async () => {
  phone.dropNextResponse();
  await phone.addPhoto();

  await advanceTime(2_000);

  expect(phone.uploadFile).toHaveBeenCalledTimes(2);
  expect(phone.listServerPhotos()).toHaveLength(1);
});

it('aborts the running upload when it stops', async () => {
  phone.pauseNextUpload();
  await phone.addPhoto();

  phone.queue.stop();

  expect(phone.uploadFile.mock.calls[0]![0].signal.aborted).toBe(true);
});
