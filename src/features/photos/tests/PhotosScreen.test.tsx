import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlannedProject } from '../../../../test/buildPlannedProject';
import { buildExpense, buildPhoto } from '../../../../test/factories';
import { createPickedPhoto } from '../../../../test/fakes/fakePhotoPicker';
import {
  fillField,
  pressButton,
  renderProject,
} from '../../../../test/renderApp';
import { selectOption } from '../../../../test/selectOption';
import type { Photo } from '../../../shared/api/records';

const project = buildPlannedProject();
const expense = buildExpense();
const GALLERY = [
  buildPhoto({ caption: 'Tiles', takenAt: '2027-02-03T04:00:00.000Z' }),
  buildPhoto({
    caption: 'Wiring',
    source: 'contractor',
    takenAt: '2027-02-02T04:00:00.000Z',
  }),
  buildPhoto({
    caption: 'Sofa',
    kind: 'inspiration',
    takenAt: '2027-02-01T04:00:00.000Z',
  }),
];

function renderPhotos(photo: Photo[] = []) {
  return renderProject('Photos', {
    records: { ...project, expense: [expense], photo },
  });
}

function listTileLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /^(Progress|Inspiration|Receipt) photo/ })
    .map(tile => tile.props.accessibilityLabel);
}

const chooseFilter = (name: string) =>
  fireEvent.press(screen.getByRole('radio', { name }));

async function openNewPhotoForm(source = 'Take photo') {
  await pressButton('Add photo');
  await pressButton(source);
  await screen.findByLabelText('Caption');
}

describe('the grid', () => {
  it('lists gallery photos newest first, and counts a receipt without showing it', async () => {
    await renderPhotos([
      ...GALLERY,
      buildPhoto({ kind: 'receipt', expenseId: expense.id }),
    ]);

    expect(await screen.findByText('4 of 300')).toBeOnTheScreen();
    expect(listTileLabels()).toEqual([
      'Progress photo: Tiles',
      'Progress photo from contractor: Wiring',
      'Inspiration photo: Sofa',
    ]);
  });

  it('filters by type and source together', async () => {
    await renderPhotos(GALLERY);

    chooseFilter('Progress');
    chooseFilter('Mine');

    await waitFor(() =>
      expect(listTileLabels()).toEqual(['Progress photo: Tiles']),
    );
  });

  it('offers to clear a filter that matches nothing', async () => {
    await renderPhotos(GALLERY);
    chooseFilter('Inspiration');
    chooseFilter('Contractor');

    await pressButton('Show all photos');

    await waitFor(() => expect(listTileLabels()).toHaveLength(3));
  });

  it('states the limit in place of the picker at 300 photos', async () => {
    await renderPhotos(Array.from({ length: 300 }, () => buildPhoto()));

    await pressButton('Add photo');

    expect(await screen.findByText(/up to 300 photos/)).toBeOnTheScreen();
  });
});

describe('adding', () => {
  it('uploads each gallery photo with the details of the form', async () => {
    const { api, services, userId } = await renderPhotos();
    const photos = ['a', 'b'].map(name =>
      createPickedPhoto({ uri: `file:///${name}` }),
    );
    services.photoPicker.choosePhotos.mockResolvedValue({
      status: 'picked',
      photos,
    });
    const taskId = project.task[0]!.id;
    await openNewPhotoForm('Choose from gallery');
    await fillField('Caption', 'Screed');
    chooseFilter('Contractor');
    await selectOption('Task', taskId);

    await pressButton('Save');

    const expected = { caption: 'Screed', source: 'contractor', taskId };
    await waitFor(() =>
      expect(api.listRecords(userId, 'photo')).toMatchObject([
        expected,
        expected,
      ]),
    );
  });

  it('offers the photos that were stored before storage filled up', async () => {
    const { services } = await renderPhotos();
    const photos = ['a', 'b'].map(name =>
      createPickedPhoto({ uri: `file:///${name}` }),
    );
    services.photoPicker.choosePhotos.mockResolvedValue({
      status: 'picked',
      photos,
    });
    const { importFile } = services.fileStore;
    jest
      .spyOn(services.fileStore, 'importFile')
      .mockImplementationOnce(importFile)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await openNewPhotoForm('Choose from gallery');

    expect(await screen.findByText(/free storage/)).toBeOnTheScreen();
    expect(screen.getByText('New photo')).toBeOnTheScreen();
  });

  it('stores a photo before its form is saved', async () => {
    const { services } = await renderPhotos();

    await openNewPhotoForm();

    expect(services.fileStore.files.size).toBe(1);
  });

  it('leaves no file after the form is discarded', async () => {
    const { services } = await renderPhotos();
    await openNewPhotoForm();

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(services.fileStore.files.size).toBe(0));
  });

  it('shows a photo at once when offline', async () => {
    const app = await renderPhotos();
    await act(async () => app.setOnline(false));
    await openNewPhotoForm();

    await pressButton('Save');

    expect(await screen.findByText('Waiting')).toBeOnTheScreen();
  });

  it('asks before discarding a photo that was just taken', async () => {
    await renderPhotos();
    await openNewPhotoForm();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('refuses a photo that the picker failed to resize', async () => {
    const { services } = await renderPhotos();
    const photos = [createPickedPhoto({ width: 4032 })];
    services.photoPicker.takePhoto.mockResolvedValue({
      status: 'picked',
      photos,
    });

    await pressButton('Add photo');
    await pressButton('Take photo');

    expect(
      await screen.findByText(/couldn't be made smaller/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('New photo')).toBeNull();
  });

  it('uploads a "Not uploaded" photo after Retry', async () => {
    const { api, services, userId } = await renderPhotos();
    jest
      .spyOn(services.fileTransfer, 'uploadFile')
      .mockResolvedValueOnce({ status: 409, body: '' });
    await openNewPhotoForm();
    await pressButton('Save');
    await screen.findByText('Not uploaded');

    await pressButton('Retry');

    await waitFor(() =>
      expect(api.listRecords(userId, 'photo')).toHaveLength(1),
    );
    await waitFor(() => expect(screen.queryByText('Not uploaded')).toBeNull());
  });
});

describe('the viewer', () => {
  it('pages through the filtered photos only', async () => {
    await renderPhotos(GALLERY);
    chooseFilter('Progress');
    await pressButton('Progress photo: Tiles');

    await pressButton('Next photo');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Wiring')).toBeOnTheScreen();
  });

  it('shows the photo whose thumbnail is pressed', async () => {
    await renderPhotos(GALLERY);
    await pressButton('Progress photo: Tiles');

    await pressButton('Show photo 3');

    expect(await screen.findByText('Sofa')).toBeOnTheScreen();
  });

  it('shows all of a long caption after More', async () => {
    const caption = 'The grout will lighten as it dries.'.repeat(5);
    await renderPhotos([buildPhoto({ caption })]);
    await pressButton(`Progress photo: ${caption}`);

    await pressButton('More');

    expect(screen.getByText(caption)).not.toHaveProp('numberOfLines');
  });

  it('saves an edited caption', async () => {
    const { api, userId } = await renderPhotos(GALLERY.slice(0, 1));
    await pressButton('Progress photo: Tiles');
    await pressButton('Edit photo');
    await fillField('Caption', 'Floor tiles');

    await pressButton('Save');

    expect(await screen.findByText('Floor tiles')).toBeOnTheScreen();
    await waitFor(() =>
      expect(api.listRecords(userId, 'photo')).toEqual([
        { ...GALLERY[0], caption: 'Floor tiles' },
      ]),
    );
  });

  it('shows the next photo after a deletion', async () => {
    await renderPhotos(GALLERY);
    await pressButton('Progress photo: Tiles');

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Wiring')).toBeOnTheScreen();
  });

  it('closes after the last photo is deleted', async () => {
    await renderPhotos(GALLERY.slice(0, 1));
    await pressButton('Progress photo: Tiles');

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  it('loads a failed download again after reconnecting', async () => {
    const app = await renderPhotos(GALLERY);
    await act(async () => app.setOnline(false));
    await pressButton('Progress photo: Tiles');
    await screen.findByText("Couldn't load the full photo");

    await act(async () => app.setOnline(true));

    await waitFor(() =>
      expect(screen.queryByText("Couldn't load the full photo")).toBeNull(),
    );
    await waitFor(() =>
      expect(app.api.requestLog).toContain(`GET ${GALLERY[0]!.blobUrl}`),
    );
  });
});
