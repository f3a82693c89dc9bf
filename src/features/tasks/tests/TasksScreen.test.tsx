import { fireEvent, screen } from '@testing-library/react-native';

import {
  CHAIN,
  findRow,
  HACKING,
  HANDOVER,
  PAINTING,
  renderTasks,
  TILING,
} from './taskScenario';
import { pressButton } from '../../../../test/renderApp';

const STARTED_HACKING = {
  ...HACKING,
  status: 'in_progress',
  percentDone: 40,
} as const;

async function listTaskNames(): Promise<string[]> {
  const checkboxes = await screen.findAllByRole('checkbox');
  return checkboxes.map(checkbox =>
    checkbox.props.accessibilityLabel.replace(/^Mark (.*) done$/, '$1'),
  );
}

async function toggleDone(name: string, isChecked: boolean): Promise<void> {
  fireEvent.press(
    await screen.findByRole('checkbox', {
      name: `Mark ${name} done`,
      checked: isChecked,
    }),
  );
}

test('tasks are listed in schedule order', async () => {
  await renderTasks([...CHAIN].reverse());

  expect(await listTaskNames()).toEqual([
    'Hacking',
    'Tiling',
    'Painting',
    'Handover',
  ]);
});

test('a status filter shows its count and only its tasks', async () => {
  await renderTasks([STARTED_HACKING, TILING, HANDOVER]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Not started 2' }));

  expect(await listTaskNames()).toEqual(['Tiling', 'Handover']);
});

test('an empty filter offers all tasks', async () => {
  await renderTasks();
  fireEvent.press(await screen.findByRole('radio', { name: 'Blocked 0' }));

  await pressButton('Show all tasks');

  expect(await listTaskNames()).toHaveLength(4);
});

describe('three done tasks at the start of the list', () => {
  const tasks = CHAIN.map(task =>
    task.isHandover
      ? task
      : ({ ...task, status: 'done', percentDone: 100 } as const),
  );

  test('are collapsed', async () => {
    await renderTasks(tasks);

    expect(await listTaskNames()).toEqual(['Handover']);
  });

  test('are shown on request', async () => {
    await renderTasks(tasks);

    await pressButton('Show 3 finished tasks');

    expect(await listTaskNames()).toHaveLength(4);
  });
});

test('a task that was just marked done is not collapsed', async () => {
  await renderTasks();

  for (const name of ['Hacking', 'Tiling', 'Painting']) {
    await toggleDone(name, false);
  }

  await screen.findByRole('radio', { name: 'Done 3' });
  expect(await listTaskNames()).toHaveLength(4);
});

test('one tap marks a task done at 100%', async () => {
  const { expectSyncedTask } = await renderTasks();

  await toggleDone('Hacking', false);

  await expectSyncedTask({ id: HACKING.id, status: 'done', percentDone: 100 });
});

test('a second tap restores the progress from before the first', async () => {
  await renderTasks([STARTED_HACKING, HANDOVER]);
  await toggleDone('Hacking', false);

  await toggleDone('Hacking', true);

  expect(await findRow(/^Hacking, .*in progress, 40% done/)).toBeOnTheScreen();
});

test('a task past its planned finish is marked overdue', async () => {
  await renderTasks([HACKING, HANDOVER, TILING, PAINTING], {
    startDate: '2027-02-25',
  });

  await findRow(/^Hacking, .*overdue$/);

  expect(screen.getAllByText('Overdue')).toHaveLength(1);
});

test('the list says how late the project is and why', async () => {
  await renderTasks(CHAIN, { startDate: '2027-02-22' });

  expect(
    await screen.findByText('Running 6 days late: Hacking'),
  ).toBeOnTheScreen();
});

test.each(['1–3 Mar · Critical', '1–2 Mar · 5 spare days'])(
  'a row states its dates and slack: %s',
  async text => {
    await renderTasks([
      HACKING,
      TILING,
      { ...PAINTING, predecessorIds: [] },
      HANDOVER,
    ]);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);
