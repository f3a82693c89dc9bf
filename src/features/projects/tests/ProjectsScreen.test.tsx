import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildProject } from '../../../../test/factories';
import { HttpError } from '../../../../test/inMemoryApi/http';
import { addSyncRoute } from '../../../../test/inMemoryApi/syncRoute';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { buildSmallProject, serveSmallCatalogue } from '../../../../test/smallCatalogue';

describe('Projects', () => {
  it("shows a project's name, property type, estimate and progress", async () => {
    await renderApp({ records: buildSmallProject(), prepare: serveSmallCatalogue });

    await screen.findByText('$7,208');

    expect(screen.getByRole('button', { name: /Tampines flat/ })).toHaveTextContent(
      /HDB 4-room · 100 m².*Planning.*\$7,208.*0% complete.*Starts Mon 1 Mar/,
    );
  });

  it('explains the limit instead of starting a 51st project', async () => {
    const project = Array.from({ length: 50 }, () => buildProject({ id: randomUUID() }));
    await renderApp({ records: { project } });

    await pressButton('New project');

    expect(await screen.findByText(/^You can have up to 50 projects/)).toBeOnTheScreen();
  });
});

describe('Projects after a failed first sync', () => {
  async function renderUnsyncedApp() {
    return renderApp({
      records: buildSmallProject(),
      prepare: ({ api }) =>
        api.addRoute('POST', '/sync', () => {
          throw new HttpError(503, 'unavailable');
        }),
    });
  }

  it('does not claim that the account is empty', async () => {
    await renderUnsyncedApp();

    expect(await screen.findByText("Can't load your projects")).toBeOnTheScreen();
    expect(screen.queryByText('Start your first renovation')).toBeNull();
  });

  it('lists the projects after Retry', async () => {
    const { api } = await renderUnsyncedApp();
    await screen.findByText("Can't load your projects");
    addSyncRoute(api);

    await pressButton('Retry');

    expect(await screen.findByText('Tampines flat')).toBeOnTheScreen();
  });
});
