import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildExpense,
  buildProject,
  PROJECT_ID,
} from '../../../../test/factories';
import {
  type FakeServices,
  openTab,
  pressButton,
  renderApp,
  renderProject,
} from '../../../../test/renderApp';

const records = {
  project: [buildProject()],
  expense: [buildExpense({ note: 'Tiling deposit' })],
};

function returnToForeground({ appLifecycle }: FakeServices) {
  act(() => appLifecycle.setActive(true));
}

describe('an open project', () => {
  test('shows everything that it had after a start without a connection', async () => {
    const app = await renderApp({ records });
    await screen.findByText('Tampines flat');
    act(() => app.setOnline(false));

    app.restartApp();
    fireEvent.press(await screen.findByText('Tampines flat'));
    await openTab('Costs');

    expect(await screen.findByText('Tiling deposit')).toBeOnTheScreen();
  });

  test('shows a record that another device added', async () => {
    const { api, services, userId } = await renderProject('Costs', { records });

    api.insertRecords(userId, { expense: [buildExpense({ note: 'Grout' })] });
    returnToForeground(services);

    expect(await screen.findByText('Grout')).toBeOnTheScreen();
  });

  test('leads back to Projects when another device deletes it', async () => {
    const { api, services } = await renderProject('Costs', { records });

    api.deleteRecord(PROJECT_ID);
    returnToForeground(services);
    await screen.findByText('This project was deleted');
    await pressButton('Back to projects');

    expect(
      await screen.findByText('Start your first renovation'),
    ).toBeOnTheScreen();
  });

  test('leads to sign-in when the session has ended', async () => {
    const { api, services } = await renderProject('Costs', { records });

    api.usersByToken.clear();
    returnToForeground(services);

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  test('offers Retry when its records cannot be read', async () => {
    const app = await renderApp({ records });
    await screen.findByText('Tampines flat');
    const getMany = jest.spyOn(app.services.keyValueStore, 'getMany');
    getMany.mockRejectedValue(new Error('I/O error'));
    fireEvent.press(screen.getByText('Tampines flat'));
    await screen.findByText("Can't open this project");

    getMany.mockRestore();
    await pressButton('Retry');

    expect(
      await screen.findByRole('tab', { name: 'Overview' }),
    ).toBeOnTheScreen();
  });
});
