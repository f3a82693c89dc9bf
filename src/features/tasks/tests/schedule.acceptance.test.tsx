import { fireEvent, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import { findRow, HACKING, openTask, renderTasks } from './taskScenario';
import { buildPlannedProject } from '../../../../test/buildPlannedProject';
import {
  fillField,
  pressButton,
  renderProject,
} from '../../../../test/renderApp';
import { THEME_COLORS } from '../../../shared/ui/theme/colors';

describe('check 6: critical path update', () => {
  /** Flooring lasts 1–4 March, Painting 5–10 March, and Handover is on 11 March. */
  const records = buildPlannedProject();

  test('a generated timeline shows red critical bars', async () => {
    await renderProject('Timeline', { records });
    await findRow(/^Flooring, .*critical/);

    const strokes = screen
      .UNSAFE_getAllByType(Rect)
      .filter(rect => rect.props.testID?.startsWith('bar-'))
      .map(bar => bar.props.stroke);

    const { destructive } = THEME_COLORS.light;
    expect(strokes).toEqual([destructive, destructive]);
  });

  test('5 more days on a critical task move Handover 5 working days', async () => {
    await renderProject('Timeline', { records });
    await findRow(/^Handover, milestone, Thu 11 Mar/);

    await openTask('Flooring');
    await fillField('Working days', '9');
    await pressButton('Save');

    expect(await findRow(/^Handover, milestone, Wed 17 Mar/)).toBeOnTheScreen();
  });
});

describe('check 7: cycle rejection', () => {
  async function makeHackingFollowTiling(): Promise<void> {
    await openTask('Hacking');
    await pressButton('Add a task that must finish first');
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Tiling/ }));
  }

  test('a predecessor that follows the task gets the loop message', async () => {
    await renderTasks();

    await makeHackingFollowTiling();

    expect(
      await screen.findByText('This would create a loop'),
    ).toBeOnTheScreen();
  });

  test('the refused link is not saved', async () => {
    const { expectSyncedTask } = await renderTasks();
    await makeHackingFollowTiling();

    await pressButton('Done');
    await fillField('Name', 'Demolition');
    await pressButton('Save');

    await expectSyncedTask({
      id: HACKING.id,
      name: 'Demolition',
      predecessorIds: [],
    });
  });
});
