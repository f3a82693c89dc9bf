import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  CHAIN,
  findRow,
  HACKING,
  HANDOVER,
  openTask,
  PAINTING,
  renderTasks,
  TILING,
} from './taskScenario';
import { buildExpense, buildProject } from '../../../../test/factories';
import {
  fillField,
  pressButton,
  renderProject,
} from '../../../../test/renderApp';
import { selectOption } from '../../../../test/selectOption';

describe('editing', () => {
  test('the effect on Handover is shown before saving', async () => {
    await renderTasks();
    await openTask('Tiling');

    await fillField('Working days', '6');

    expect(
      await screen.findByText('Handover moves from 11 Mar to 13 Mar'),
    ).toBeOnTheScreen();
  });

  test('name, category and milestone flag are saved', async () => {
    const { expectSyncedTask } = await renderTasks();
    await openTask('Tiling');

    await fillField('Name', ' 铺地砖 ');
    await selectOption('Category', 'flooring');
    fireEvent.press(screen.getByRole('switch', { name: 'Milestone' }));
    await pressButton('Save');

    await expectSyncedTask({
      id: TILING.id,
      name: '铺地砖',
      categoryId: 'flooring',
      isMilestone: true,
    });
  });

  test('progress above 0 starts the task', async () => {
    const { expectSyncedTask } = await renderTasks();
    await openTask('Hacking');

    fireEvent(await screen.findByLabelText('Percent done'), 'valueChange', 30);
    await pressButton('Save');

    await expectSyncedTask({
      id: HACKING.id,
      status: 'in_progress',
      percentDone: 30,
    });
  });

  test('choosing Done shows 100%', async () => {
    await renderTasks();
    await openTask('Hacking');

    fireEvent.press(await screen.findByRole('radio', { name: 'Done' }));

    expect(await screen.findByText('100%')).toBeOnTheScreen();
  });

  test.each(['0', '121', '1.5', ''])(
    'a duration of "%s" is refused',
    async text => {
      await renderTasks();
      await openTask('Tiling');

      await fillField('Working days', text);
      await pressButton('Save');

      expect(
        await screen.findByText('Enter a whole number from 1 to 120'),
      ).toBeOnTheScreen();
    },
  );

  test('removing a predecessor starts the task earlier', async () => {
    await renderTasks();
    await openTask('Painting');

    await pressButton('Remove Tiling');
    await pressButton('Save');

    expect(
      await findRow(/^Painting, Mon 1 Mar .*5 spare days/),
    ).toBeOnTheScreen();
  });

  test('"Start no earlier than" holds the task back', async () => {
    await renderTasks();
    await openTask('Painting');

    await pressButton(/^Start no earlier than/);
    await fillField('Date picker', '2027-03-15');
    await pressButton('Save');

    expect(await findRow(/^Painting, Mon 15 Mar/)).toBeOnTheScreen();
  });

  test('clearing "Start no earlier than" releases the task', async () => {
    await renderTasks([
      { ...HACKING, earliestStartDate: '2027-03-15' },
      HANDOVER,
    ]);
    await openTask('Hacking');

    await pressButton('Clear the date');
    await pressButton('Save');

    expect(await findRow(/^Hacking, Mon 1 Mar/)).toBeOnTheScreen();
  });

  test('a task in a cycle from two devices is saved once a link is removed', async () => {
    const { expectSyncedTask } = await renderTasks([
      { ...HACKING, predecessorIds: [TILING.id] },
      TILING,
      HANDOVER,
    ]);
    await openTask('Hacking');
    await screen.findByText('This would create a loop');

    await pressButton('Remove Tiling');
    await pressButton('Save');

    await expectSyncedTask({ id: HACKING.id, predecessorIds: [] });
  });

  test('a task that another device deletes says so', async () => {
    const { api, setOnline } = await renderTasks();
    await openTask('Tiling');

    await act(async () => setOnline(false));
    api.deleteRecord(TILING.id);
    await act(async () => setOnline(true));

    expect(await screen.findByText('This task was deleted')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('Handover follows a new task', async () => {
    await renderTasks();
    await pressButton('Add task');

    await fillField('Name', 'Curtains');
    await pressButton('Add a task that must finish first');
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Painting/ }));
    await pressButton('Done');
    await pressButton('Save');

    expect(await findRow(/^Handover, milestone, Fri 12 Mar/)).toBeOnTheScreen();
  });

  test('a task added in mid-project starts today', async () => {
    await renderTasks(CHAIN, { startDate: '2027-02-22' });
    await pressButton('Add task');

    await fillField('Name', 'Curtains');
    await pressButton('Save');

    expect(await findRow(/^Curtains, Mon 1 Mar/)).toBeOnTheScreen();
  });

  test('a task needs a name', async () => {
    await renderTasks();
    await pressButton('Add task');

    await pressButton('Save');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('the question states the effect on Handover', async () => {
    await renderTasks();
    await openTask('Tiling');

    await pressButton('Delete task');

    expect(
      await screen.findByText(/^Handover moves from 11 Mar to 6 Mar\./),
    ).toBeOnTheScreen();
  });

  test('an unpaid stage keeps the due date that it had', async () => {
    const stage = buildExpense({ taskId: TILING.id, date: '2027-02-01' });
    const { api, userId } = await renderProject('Tasks', {
      records: { project: [buildProject()], task: CHAIN, expense: [stage] },
    });
    await openTask('Tiling');

    await pressButton('Delete task');
    await pressButton('Delete');

    await waitFor(() =>
      expect(api.listRecords(userId, 'expense')).toMatchObject([
        { date: '2027-03-08' },
      ]),
    );
  });

  test('the successor is linked to the predecessor', async () => {
    const { expectSyncedTask } = await renderTasks();
    await openTask('Tiling');

    await pressButton('Delete task');
    await pressButton('Delete');

    await expectSyncedTask({ id: PAINTING.id, predecessorIds: [HACKING.id] });
  });
});

describe('Handover', () => {
  test('cannot be deleted', async () => {
    await renderTasks();

    await openTask('Handover');

    await screen.findByRole('button', { name: 'Save' });
    expect(screen.queryByRole('button', { name: 'Delete task' })).toBeNull();
  });

  test('is not offered as a predecessor', async () => {
    await renderTasks();
    await openTask('Painting');

    await pressButton('Add a task that must finish first');

    await screen.findByRole('checkbox', { name: /^Hacking/ });
    expect(screen.queryByRole('checkbox', { name: /^Handover/ })).toBeNull();
  });
});

test('a task that waits for late work shows its projected finish', async () => {
  await renderTasks(CHAIN, { startDate: '2027-02-26' });

  await openTask('Painting');

  expect(
    await screen.findByText('At the progress entered, it ends Wed 10 Mar.'),
  ).toBeOnTheScreen();
});
