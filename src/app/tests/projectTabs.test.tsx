import { fireEvent, screen, within } from '@testing-library/react-native';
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
