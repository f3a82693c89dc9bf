import { advanceTime, openPhotoDevice, type PhotoDevice } from './photoDevice';
import {
  buildExpense,
  buildPhoto,
  PROJECT_ID,
} from '../../../../test/factories';

let phone: PhotoDevice;

beforeEach(async () => {
  phone = await openPhotoDevice();
});

afterEach(() => phone.queue.stop());

describe('adding', () => {
  it('counts pending photos towards the limit of 300', async () => {
    const photos = Array.from({ length: 299 }, () => buildPhoto());
    phone.api.insertRecords(phone.userId, { photo: photos });
    await phone.sync();
    await phone.setOnline(false);
    await phone.addPhoto();

    await expect(phone.addPhoto()).rejects.toThrow('up to 300 photos');
  });

  it('queues nothing when the file cannot be stored', async () => {
    jest
      .spyOn(phone.services.fileStore, 'importFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(phone.addPhoto()).rejects.toThrow('ENOSPC');
    expect(phone.listPending()).toEqual([]);
  });
});

describe('a draft', () => {
  const addDraft = () => phone.addPhoto({}, { isDraft: true });

  it('is not uploaded while its form is open', async () => {
    await addDraft();

    expect(phone.uploadFile).not.toHaveBeenCalled();
  });

  it('is uploaded when the app is killed with its form open', async () => {
    const { id } = await addDraft();

    await phone.restart();

    expect(phone.listServerPhotos()).toMatchObject([{ id }]);
  });

  it('is kept when the end of the session closes its form', async () => {
    const { id } = await addDraft();

    const discard = phone.library.discardUnsavedPhotos([id]);
    phone.queue.stop();
    await discard;

    expect(phone.listPending()).toMatchObject([{ id }]);
  });
});

describe('editing and deleting', () => {
  it('keeps a caption that was edited during the upload', async () => {
    const resumeUpload = phone.pauseNextUpload();
    const photo = await phone.addPhoto();

    await phone.library.updatePhoto(photo, { caption: 'Study' });
    await resumeUpload();
    await phone.sync();

    expect(phone.listServerPhotos()).toMatchObject([{ caption: 'Study' }]);
  });

  it("keeps another device's edit when a lost response is settled by sync", async () => {
    phone.dropNextResponse();
    await phone.addPhoto();
    const edited = { ...phone.listServerPhotos()[0]!, caption: 'From Ravi' };
    phone.api.insertRecords(phone.userId, { photo: [edited] });

    await phone.sync();
    await phone.sync();

    expect(phone.listServerPhotos()).toMatchObject([{ caption: 'From Ravi' }]);
  });

  it('deletes a photo from the server that was deleted during its upload', async () => {
    const resumeUpload = phone.pauseNextUpload();
    const photo = await phone.addPhoto();

    await phone.library.deletePhoto(photo);
    await phone.sync();
    await resumeUpload();
    await phone.sync();

    expect(phone.listServerPhotos()).toEqual([]);
  });

  it('deletes a photo from the server whose response was lost', async () => {
    phone.dropNextResponse();
    const photo = await phone.addPhoto();

    await phone.library.deletePhoto(photo);
    await phone.sync();
    await phone.sync();

    expect(phone.listServerPhotos()).toEqual([]);
  });

  it('never uploads a photo that was deleted offline', async () => {
    await phone.setOnline(false);
    await phone.library.deletePhoto(await phone.addPhoto());

    await phone.setOnline(true);
    await phone.sync();

    expect(phone.uploadFile).not.toHaveBeenCalled();
    expect([phone.listPending(), phone.countFiles()]).toEqual([[], 0]);
  });

  it('deletes the file of a photo that another device deleted', async () => {
    const { id } = await phone.addPhoto();
    phone.api.deleteRecord(id);

    await phone.sync();

    expect(phone.countFiles()).toBe(0);
  });

  it("drops a deleted project's pending photos and files", async () => {
    await phone.addPhoto();
    await phone.setOnline(false);
    await phone.addPhoto();

    await phone.device.writer.delete('project', PROJECT_ID, PROJECT_ID);
    await advanceTime();

    expect([phone.listPending(), phone.countFiles()]).toEqual([[], 0]);
  });
});

describe('attachments', () => {
  const expense = buildExpense();
  const addReceipt = () =>
    phone.addPhoto({ kind: 'receipt', expenseId: expense.id });

  it('waits for its expense to be saved', async () => {
    await addReceipt();
    expect(phone.uploadFile).not.toHaveBeenCalled();

    await phone.device.create('expense', expense);
    await advanceTime();

    expect(phone.listServerPhotos()).toMatchObject([{ expenseId: expense.id }]);
  });

  it('is dropped when its form closes unsaved', async () => {
    await addReceipt();

    await phone.library.discardUnsavedPhotos([expense.id]);

    expect([phone.listPending(), phone.countFiles()]).toEqual([[], 0]);
  });

  it('is kept when its form closes after saving', async () => {
    await phone.setOnline(false);
    await addReceipt();
    await phone.device.create('expense', expense);

    await phone.library.discardUnsavedPhotos([expense.id]);

    expect(phone.listPending()).toHaveLength(1);
  });

  it('becomes a progress photo when the app is killed with its form open', async () => {
    await addReceipt();

    await phone.restart();

    expect(phone.listServerPhotos()).toMatchObject([
      {
        kind: 'progress',
        caption: "Receipt from an expense that wasn't saved",
      },
    ]);
  });

  it.each([true, false])(
    'is deleted with its expense (uploaded: %s)',
    async isOnline => {
      await phone.device.create('expense', expense);
      await phone.setOnline(isOnline);
      await addReceipt();

      await phone.device.writer.delete('expense', PROJECT_ID, expense.id);
      await phone.setOnline(true);
      await phone.sync();

      expect([phone.listServerPhotos(), phone.countFiles()]).toEqual([[], 0]);
    },
  );
});

describe('files', () => {
  it('reads a downloaded photo offline after a restart', async () => {
    const photo = buildPhoto();
    phone.api.insertRecords(phone.userId, { photo: [photo] });
    await phone.sync();
    const uri = await phone.library.files.loadUri(
      photo,
      'image',
      photo.blobUrl,
    );
    await phone.setOnline(false);

    await phone.restart();

    expect(
      await phone.library.files.loadUri(photo, 'image', photo.blobUrl),
    ).toBe(uri);
  });

  it('downloads nothing for a photo that this device uploaded', async () => {
    await phone.addPhoto();
    const photo = phone.listServerPhotos()[0]!;

    await phone.library.files.loadUri(photo, 'thumbnail', photo.thumbnailUrl);

    expect(phone.api.requestLog).not.toContain(`GET ${photo.thumbnailUrl}`);
  });

  it('lists no directory when an expense is saved', async () => {
    const listFiles = jest.spyOn(phone.services.fileStore, 'listFiles');

    await phone.device.create('expense', buildExpense());
    await advanceTime();

    expect(listFiles).not.toHaveBeenCalled();
  });

  it('ends the session when a download answers 401', async () => {
    const photo = buildPhoto();
    phone.api.usersByToken.clear();

    await expect(
      phone.library.files.loadUri(photo, 'image', photo.blobUrl),
    ).rejects.toThrow('401');
    expect(phone.reportUnauthorized).toHaveBeenCalledTimes(1);
  });
});
