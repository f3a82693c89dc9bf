import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlannedProject } from '../../../../test/buildPlannedProject';
import { buildDefect } from '../../../../test/factories';
import { HttpError } from '../../../../test/inMemoryApi/http';
import { pressButton, renderProject } from '../../../../test/renderApp';

const ROUTE = '/projects/:projectId/exports/:name';
const ESTIMATE = /^Estimate and timeline/;

async function openShareSheet(tab: 'Estimate' | 'Costs' = 'Estimate') {
  const records = buildPlannedProject({ name: 'Tampines flat' });
  const app = await renderProject(tab, { records });
  app.api.addRoute('GET', ROUTE, ({ params }) => new Response(params.name));
  await pressButton('Share');
  return { ...app, sharedFiles: app.services.shareSheet.sharedFiles };
}

/** Makes the download wait, and returns the function that completes it. */
function delayDownload({ api }: Awaited<ReturnType<typeof openShareSheet>>) {
  let completeDownload = () => {};
  const response = new Promise<Response>(resolve => {
    completeDownload = () => resolve(new Response('estimate.pdf'));
  });
  api.addRoute('GET', ROUTE, () => response);
  return completeDownload;
}

it('shares the chosen document under the project name', async () => {
  const { sharedFiles } = await openShareSheet();

  await pressButton(/^Request for quotation/);

  await waitFor(() =>
    expect(sharedFiles).toEqual([
      {
        name: 'Tampines flat - Request for quotation.pdf',
        mimeType: 'application/pdf',
        content: 'scope.pdf',
      },
    ]),
  );
});

it('sends the task dates to the server before the download', async () => {
  const { api, userId, sharedFiles } = await openShareSheet();
  api.addRoute('GET', ROUTE, () => {
    const [firstTask] = api.listRecords(userId, 'task');
    return new Response(firstTask?.earlyStart);
  });

  await pressButton(ESTIMATE);

  await waitFor(() => expect(sharedFiles[0]?.content).toBe('2027-03-01'));
});

it('shows progress and blocks the other documents meanwhile', async () => {
  const app = await openShareSheet();
  const completeDownload = delayDownload(app);

  await pressButton(ESTIMATE);

  expect(await screen.findByText('Preparing…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Request for/ })).toBeDisabled();
  completeDownload();
  await waitFor(() => expect(screen.queryByText('Preparing…')).toBeNull());
});

it('shares nothing when the sheet is closed during the download', async () => {
  const app = await openShareSheet();
  const completeDownload = delayDownload(app);
  const deletePath = jest.spyOn(app.services.fileStore, 'deletePath');
  await pressButton(ESTIMATE);

  await pressButton('Close');
  completeDownload();

  await waitFor(() => expect(deletePath).toHaveBeenCalled());
  expect(app.sharedFiles).toEqual([]);
});

it('keeps a second download apart from an abandoned one', async () => {
  const app = await openShareSheet();
  delayDownload(app);
  const downloadFile = jest.spyOn(app.services.fileTransfer, 'downloadFile');
  await pressButton(ESTIMATE);
  await waitFor(() => expect(downloadFile).toHaveBeenCalledTimes(1));
  await pressButton('Close');

  await pressButton('Share');
  await pressButton(ESTIMATE);

  await waitFor(() => expect(downloadFile).toHaveBeenCalledTimes(2));
  const paths = downloadFile.mock.calls.map(([{ path }]) => path);
  expect(paths[1]).not.toBe(paths[0]);
});

it('shares the file after Retry', async () => {
  const { api, sharedFiles } = await openShareSheet();
  api.addRoute('GET', ROUTE, () => {
    throw new HttpError(503, 'unavailable');
  });
  await pressButton(ESTIMATE);
  await screen.findByText("Couldn't prepare the file");
  api.addRoute('GET', ROUTE, () => new Response('estimate.pdf'));

  await pressButton('Retry');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
});

it('explains that sharing needs a connection', async () => {
  const { setOnline } = await openShareSheet();

  act(() => setOnline(false));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: ESTIMATE })).toBeDisabled();
});

it('does not offer an empty expense list', async () => {
  await openShareSheet('Costs');

  expect(
    await screen.findByRole('button', { name: /Add an expense first/ }),
  ).toBeDisabled();
});

it('leads to sign-in when the download gets a 401', async () => {
  const { api } = await openShareSheet();
  api.addRoute('GET', ROUTE, () => {
    throw new HttpError(401, 'unauthorized');
  });

  await pressButton(ESTIMATE);

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

it('warns that the defect list leaves out a photo that is not uploaded', async () => {
  const defect = buildDefect({ description: 'Hollow tile' });
  const records = { ...buildPlannedProject(), defect: [defect] };
  const { services } = await renderProject('Tasks', { records });
  jest
    .spyOn(services.fileTransfer, 'uploadFile')
    .mockResolvedValue({ status: 422, body: '' });
  fireEvent.press(screen.getByRole('radio', { name: /^Defects/ }));
  await pressButton(/^Hollow tile/);
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByText('Not uploaded');
  await pressButton('Back');

  await pressButton('Share');

  expect(
    await screen.findByText("Some photos aren't uploaded yet"),
  ).toBeOnTheScreen();
});
