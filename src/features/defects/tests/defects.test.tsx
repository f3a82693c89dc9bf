import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlannedProject } from '../../../../test/buildPlannedProject';
import {
  buildDefect,
  buildPhoto,
  buildVendor,
} from '../../../../test/factories';
import {
  fillField,
  pressButton,
  type RenderOptions,
  renderProject,
} from '../../../../test/renderApp';
import { selectOption } from '../../../../test/selectOption';

const vendor = buildVendor({ name: 'Oakline' });
const openDefect = buildDefect({
  description: 'Chipped tile',
  vendorId: vendor.id,
});
const fixedDefect = buildDefect({
  description: 'Loose hinge',
  status: 'fixed',
});

async function renderDefects(records: RenderOptions['records'] = {}) {
  const app = await renderProject('Tasks', {
    records: { ...buildPlannedProject(), vendor: [vendor], ...records },
  });
  fireEvent.press(await screen.findByRole('radio', { name: /^Defects/ }));
  return app;
}

async function openFormAndTakePhoto() {
  await pressButton('Add defect');
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Defect photo' });
}

it('saves a new defect with its vendor and its photo', async () => {
  const { api, userId } = await renderDefects();
  await openFormAndTakePhoto();
  await pressButton('Kitchen');
  await fillField('What needs fixing?', 'Hollow tile');
  await selectOption('Vendor', vendor.id);

  await pressButton('Save');

  await waitFor(() => expect(api.listRecords(userId, 'photo')).toHaveLength(1));
  expect(api.listRecords(userId, 'defect')).toMatchObject([
    {
      id: api.listRecords(userId, 'photo')[0]!.defectId,
      room: 'Kitchen',
      description: 'Hollow tile',
      vendorId: vendor.id,
      status: 'open',
    },
  ]);
});

it('shows no upload state on the photo of an unsaved defect', async () => {
  await renderDefects();

  await openFormAndTakePhoto();

  expect(screen.queryByText('Waiting')).toBeNull();
});

it('requires a room and a description', async () => {
  await renderDefects();
  await pressButton('Add defect');

  await pressButton('Save');

  expect(await screen.findByText('Enter or pick a room')).toBeOnTheScreen();
  expect(screen.getByText('Describe what needs fixing')).toBeOnTheScreen();
});

it('asks before discarding a photo, and then deletes its file', async () => {
  const { services } = await renderDefects();
  await openFormAndTakePhoto();

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(services.fileStore.files.size).toBe(0));
});

it.each([
  [openDefect, 'Mark as fixed: Chipped tile', '1 to check'],
  [fixedDefect, 'Mark as checked: Loose hinge', 'All clear'],
])('advances a status from the list (%#)', async (defect, button, summary) => {
  await renderDefects({ defect: [defect] });

  await pressButton(button);

  expect(await screen.findByText(summary)).toBeOnTheScreen();
});

it('filters by status', async () => {
  await renderDefects({ defect: [openDefect, fixedDefect] });

  fireEvent.press(await screen.findByRole('radio', { name: 'Fixed 1' }));

  expect(await screen.findByText('Loose hinge')).toBeOnTheScreen();
  expect(screen.queryByText('Chipped tile')).toBeNull();
});

it('deletes a defect together with its photos', async () => {
  const photo = buildPhoto({ kind: 'defect', defectId: openDefect.id });
  const { api, userId } = await renderDefects({
    defect: [openDefect],
    photo: [photo],
  });
  await pressButton('Chipped tile, Open, Oakline');

  await pressButton('Delete defect');
  await pressButton('Delete');

  expect(await screen.findByText('No defects recorded')).toBeOnTheScreen();
  await waitFor(() => expect(api.listRecords(userId, 'photo')).toEqual([]));
});
