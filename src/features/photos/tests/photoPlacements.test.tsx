import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlannedProject } from '../../../../test/buildPlannedProject';
import { buildPhoto } from '../../../../test/factories';
import {
  openTab,
  pressButton,
  renderApp,
  renderProject,
} from '../../../../test/renderApp';

const project = buildPlannedProject();
const task = project.task[0]!;
const photos = [1, 2, 3, 4].map(day =>
  buildPhoto({
    caption: `Day ${day}`,
    takenAt: `2027-02-0${day}T04:00:00.000Z`,
    taskId: day === 1 ? task.id : null,
  }),
);
const records = { ...project, photo: photos };

async function findTileLabels(): Promise<string[]> {
  const tiles = await screen.findAllByRole('button', {
    name: /^Progress photo/,
  });
  return tiles.map(tile => tile.props.accessibilityLabel);
}

it('shows the three latest photos on the Dashboard', async () => {
  await renderProject('Overview', { records });

  expect(await findTileLabels()).toEqual([
    'Progress photo: Day 4',
    'Progress photo: Day 3',
    'Progress photo: Day 2',
  ]);
});

it('opens the Photos tab from See all', async () => {
  await renderProject('Overview', { records });

  await pressButton('See all photos');

  expect(await screen.findByText('4 of 300')).toBeOnTheScreen();
});

it("shows only a task's own photos in its detail", async () => {
  await renderProject('Tasks', { records });

  fireEvent.press((await screen.findAllByText(task.name))[0]!);

  expect(await findTileLabels()).toEqual(['Progress photo: Day 1']);
});

it("downloads only the latest photo's thumbnail for the project's cover", async () => {
  const { api } = await renderApp({ records });

  await screen.findByTestId('photo-thumbnail', { includeHiddenElements: true });

  expect(api.requestLog.filter(line => line.includes('/photos/'))).toEqual([
    `GET ${photos[3]!.thumbnailUrl}`,
  ]);
});

describe('signing out with a photo that is not uploaded', () => {
  async function requestSignOut() {
    const app = await renderProject('Overview', { records: project });
    await act(async () => app.setOnline(false));
    await openTab('Photos');
    await pressButton('Add photo');
    await pressButton('Take photo');
    await pressButton('Save');
    await screen.findByText('Waiting');
    await pressButton('Back');
    await pressButton('Account');
    await pressButton('Sign out');
    return app;
  }

  it('warns first', async () => {
    await requestSignOut();

    expect(await screen.findByText(/you would lose 1 photo/)).toBeOnTheScreen();
  });

  it('deletes the file and the queue', async () => {
    const { services, userId } = await requestSignOut();

    await pressButton('Sign out anyway');

    await waitFor(() => expect(services.fileStore.files.size).toBe(0));
    expect(String(await services.keyValueStore.getAllKeys())).not.toContain(
      userId,
    );
  });
});
