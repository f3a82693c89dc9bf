import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlannedProject } from '../../../../test/buildPlannedProject';
import {
  openTab,
  pressButton,
  renderProject,
} from '../../../../test/renderApp';
import type { PermissionStatus } from '../../../shared/application/ports/Permissions';

const EXPLANATION = 'Camera access is off';
const records = buildPlannedProject();

function renderPhotos(cameraStatus: PermissionStatus) {
  return renderProject('Photos', {
    records,
    prepare: ({ services }) =>
      services.permissions.setCameraStatus(cameraStatus),
  });
}

/** The user answers the system's prompt with "Don't allow". */
async function renderAndDenyCamera() {
  const app = await renderPhotos('requestable');
  const { permissions } = app.services;
  permissions.requestCamera.mockImplementationOnce(async () => {
    permissions.setCameraStatus('blocked');
    return 'blocked';
  });
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByText(EXPLANATION);
  return app;
}

it('check 10: with the permission denied, Add photo shows the explanation and the settings button', async () => {
  const app = await renderAndDenyCamera();
  app.restartApp();
  fireEvent.press(await screen.findByText(records.project[0].name));
  await openTab('Photos');

  await pressButton('Add photo');

  expect(await screen.findByText(EXPLANATION)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
});

it('opens the settings from the button', async () => {
  const { services } = await renderAndDenyCamera();

  await pressButton('Open settings');

  await waitFor(() =>
    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1),
  );
});

it('does not launch the camera without the permission', async () => {
  const { services } = await renderAndDenyCamera();

  expect(services.photoPicker.takePhoto).not.toHaveBeenCalled();
});

it('keeps the gallery available', async () => {
  await renderAndDenyCamera();

  await pressButton('Choose from gallery');

  expect(await screen.findByText('New photo')).toBeOnTheScreen();
});

it('checks the permission again on return to the app', async () => {
  const { services } = await renderAndDenyCamera();
  await act(async () => services.appLifecycle.setActive(false));
  services.permissions.setCameraStatus('granted');

  await act(async () => services.appLifecycle.setActive(true));

  await waitFor(() => expect(screen.queryByText(EXPLANATION)).toBeNull());
});

it('asks for no permission to use the gallery', async () => {
  const { services } = await renderPhotos('requestable');

  await pressButton('Add photo');
  await pressButton('Choose from gallery');

  await screen.findByText('New photo');
  expect(services.permissions.requestCamera).not.toHaveBeenCalled();
});

it('explains a refusal by the gallery, and keeps the camera available', async () => {
  const { services } = await renderPhotos('granted');
  services.photoPicker.choosePhotos.mockResolvedValue({ status: 'denied' });

  await pressButton('Add photo');
  await pressButton('Choose from gallery');

  expect(await screen.findByText('Gallery access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
