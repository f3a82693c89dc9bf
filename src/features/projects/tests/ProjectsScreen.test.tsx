import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildProject } from '../../../../test/factories';
import { SIGN_IN_CODE } from '../../../../test/inMemoryApi/accountRoutes';
import { HttpError } from '../../../../test/inMemoryApi/http';
import { addSyncRoute } from '../../../../test/inMemoryApi/syncRoute';
import {
  fillField,
  pressButton,
  renderApp,
  USER_EMAIL,
} from '../../../../test/renderApp';
import {
  buildSmallProject,
  serveSmallCatalogue,
} from '../../../../test/smallCatalogue';

describe('Projects', () => {
  it("shows a project's name, property type, estimate and progress", async () => {
    await renderApp({
      records: buildSmallProject(),
      prepare: serveSmallCatalogue,
    });

    await screen.findByText('$7,208');

    expect(
      screen.getByRole('button', { name: /Tampines flat/ }),
    ).toHaveTextContent(
      /HDB 4-room · 100 m².*Planning.*\$7,208.*0% complete.*Starts Mon 1 Mar/,
    );
  });

  it('names the first working day of a project that is planned for a Sunday', async () => {
    await renderApp({
      records: buildSmallProject({ startDate: '2027-03-07' }),
    });

    expect(await screen.findByText('Starts Mon 8 Mar')).toBeOnTheScreen();
  });

  it('explains the limit instead of starting a 51st project', async () => {
    const project = Array.from({ length: 50 }, () =>
      buildProject({ id: randomUUID() }),
    );
    await renderApp({ records: { project } });

    await pressButton('New project');

    expect(
      await screen.findByText(/^You can have up to 50 projects/),
    ).toBeOnTheScreen();
  });
});

describe('Projects after a failed first sync', () => {
  async function renderUnsyncedApp() {
    const app = await renderApp({
      isSignedIn: false,
      records: buildSmallProject(),
      prepare: ({ api }) =>
        api.addRoute('POST', '/sync', () => {
          throw new HttpError(503, 'unavailable');
        }),
    });
    await fillField('E-mail', USER_EMAIL);
    await pressButton('E-mail me a code');
    await fillField('6-digit code', SIGN_IN_CODE);
    return app;
  }

  it('does not claim that the account is empty', async () => {
    await renderUnsyncedApp();

    expect(
      await screen.findByText("Can't load your projects"),
    ).toBeOnTheScreen();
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
