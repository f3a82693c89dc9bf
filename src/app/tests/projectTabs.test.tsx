import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildPlannedProject } from '../../../test/buildPlannedProject';
import { openTab, renderProject } from '../../../test/renderApp';

function setWindow(width: number, fontScale: number) {
  const window = { width, height: 800, scale: 2, fontScale };
  Dimensions.set({ window, screen: window });
}

test.each([
  [360, 1, 7],
  [320, 1, 1],
  [390, 1.3, 1],
])(
  'at %i points and font scale %d, %i tabs have a label',
  async (width, fontScale, labelCount) => {
    setWindow(width, fontScale);

    await renderProject('Overview', { records: buildPlannedProject() });

    expect(
      screen.getAllByRole('tab').filter(tab => within(tab).queryByText(/./)),
    ).toHaveLength(labelCount);
  },
);

test('a tab shows the edits made while it was hidden', async () => {
  await renderProject('Overview', { records: buildPlannedProject() });
  await openTab('Estimate');
  fireEvent.press(await screen.findByRole('radio', { name: /^Premium/ }));
  await screen.findByRole('radio', { name: /^Premium/, checked: true });

  await openTab('Overview');

  expect(
    await screen.findByText('HDB 4-room · 90 m² · Premium'),
  ).toBeOnTheScreen();
});

describe('when the app is idle', () => {
  let idleCallbacks: (() => void)[];

  beforeEach(() => {
    idleCallbacks = [];
    jest
      .mocked(requestIdleCallback)
      .mockImplementation(callback => idleCallbacks.push(callback as never));
  });

  async function runIdlePeriods(count: number) {
    for (let index = 0; index < count; index += 1) {
      await waitFor(() => expect(idleCallbacks).toHaveLength(1));
      idleCallbacks.pop()!();
    }
  }

  test('an unvisited tab is mounted, and stays hidden', async () => {
    await renderProject('Overview', { records: buildPlannedProject() });

    await runIdlePeriods(1);

    expect(
      await screen.findByTestId('estimate-total', {
        includeHiddenElements: true,
      }),
    ).not.toBeVisible();
  });

  test('a visited tab keeps its section', async () => {
    await renderProject('Tasks', { records: buildPlannedProject() });
    fireEvent.press(await screen.findByRole('radio', { name: 'Defects' }));

    await runIdlePeriods(4);

    expect(screen.getByRole('radio', { name: 'Defects' })).toBeChecked();
  });
});
