import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';

import {
  buildHandover,
  buildTaskNetwork,
} from '../../../../test/buildTaskNetwork';
import {
  buildChangeOrder,
  buildProject,
  buildTask,
} from '../../../../test/factories';
import { pressButton, renderProject } from '../../../../test/renderApp';
import type { ChangeOrder, Project, Task } from '../../../shared/api/records';

const HIDDEN = { includeHiddenElements: true };
const PHONE_LAYOUT = { nativeEvent: { layout: { width: 390, height: 560 } } };

const HACKING = buildTask({ name: 'Hacking', durationDays: 3 });
const TILING = buildTask({
  name: 'Tiling',
  durationDays: 9,
  predecessorIds: [HACKING.id],
});
/** Hacking 1–3 March, Tiling 4–13 March, Handover 15 March. */
const TASKS = [HACKING, TILING, buildHandover()];

async function renderTimeline(
  task: Task[] = TASKS,
  project: Partial<Project> = {},
  changeOrder: ChangeOrder[] = [],
): Promise<void> {
  await renderProject('Timeline', {
    records: { project: [buildProject(project)], task, changeOrder },
  });
  fireEvent(await screen.findByTestId('gantt-chart'), 'layout', PHONE_LAYOUT);
}

async function zoomToDays(): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name: 'Days' }));
  await screen.findByRole('button', { name: 'Scroll to Handover' });
}

test('the summary gives the working days and the dates', async () => {
  await renderTimeline();

  expect(screen.getByText('13 working days')).toBeOnTheScreen();
  expect(screen.getByText('1–15 Mar')).toBeOnTheScreen();
});

test('each bar has a spoken equivalent', async () => {
  await renderTimeline();

  expect(
    screen.getByRole('button', {
      name: 'Tiling, Thu 4 Mar to Sat 13 Mar, 9 working days, critical, not started',
    }),
  ).toBeOnTheScreen();
});

test('tapping a row opens Task detail', async () => {
  await renderTimeline();

  await pressButton(/^Tiling, /);

  expect(await screen.findByDisplayValue('Tiling')).toBeOnTheScreen();
});

test('a pinch zooms from weeks to days', async () => {
  await renderTimeline();
  const fingers = { focalX: 200, numberOfPointers: 2 };

  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('chart-pinch'),
      [1, 1, 2, 3].map(scale => ({ ...fingers, scale })),
    ),
  );

  expect(
    await screen.findByRole('radio', { name: 'Days', checked: true }),
  ).toBeOnTheScreen();
});

test('the button of an offscreen bar scrolls to it', async () => {
  await renderTimeline();
  await zoomToDays();

  await pressButton('Scroll to Handover');

  expect(
    await screen.findByRole('button', { name: 'Scroll to Hacking' }),
  ).toBeOnTheScreen();
});

test('approved days are drawn before Handover', async () => {
  await renderTimeline(TASKS, {}, [
    buildChangeOrder({ status: 'approved', daysDelta: 3 }),
  ]);

  expect(screen.getByTestId('handover-lag', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByText('18 Mar · +3 days')).toBeOnTheScreen();
});

test('an overdue task is marked', async () => {
  await renderTimeline(TASKS, { startDate: '2027-02-22' });

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('the delay notice opens the task that causes it', async () => {
  await renderTimeline(TASKS, { startDate: '2027-02-22' });

  await pressButton(/^Running 6 days late · likely Mon 15 Mar/);

  expect(await screen.findByDisplayValue('Hacking')).toBeOnTheScreen();
});

test('a cycle from two devices is reported', async () => {
  await renderTimeline([{ ...HACKING, predecessorIds: [TILING.id] }, TILING]);

  expect(
    screen.getByText('Tasks form a loop, so one link is ignored'),
  ).toBeOnTheScreen();
});

test('a project with only Handover offers to add a task', async () => {
  await renderProject('Timeline', {
    records: { project: [buildProject()], task: [buildHandover()] },
  });

  await pressButton('Add task');

  expect(await screen.findByText('New task')).toBeOnTheScreen();
});

describe('a public holiday inside the schedule', () => {
  /** Good Friday is on 26 March. */
  const project = { startDate: '2027-03-22' };

  test('is named', async () => {
    await renderTimeline(TASKS, project);

    expect(screen.getByText('Good Friday')).toBeOnTheScreen();
  });

  test('moves Handover when the offer is accepted', async () => {
    await renderTimeline(TASKS, project);
    await pressButton(/^Skip 1 public holiday\?/);
    await screen.findByText('Handover moves from 5 Apr to 6 Apr');

    await pressButton('Skip public holidays');

    expect(await screen.findByText('22 Mar – 6 Apr')).toBeOnTheScreen();
  });

  test('is not offered when it is already skipped', async () => {
    await renderTimeline(TASKS, { ...project, shouldSkipPublicHolidays: true });

    expect(screen.queryByText('Good Friday')).toBeNull();
  });
});

test('public holidays that have all passed are not offered', async () => {
  // Chinese New Year is on 6 to 8 February.
  await renderTimeline(TASKS, { startDate: '2027-02-01' });

  expect(screen.queryByText(/^Skip \d public holiday/)).toBeNull();
});

describe('500 tasks of 120 days', () => {
  const tasks = buildTaskNetwork({
    taskCount: 500,
    minDurationDays: 120,
    maxDurationDays: 120,
    linkDistance: 1,
  });

  function scrollToRow(rowIndex: number): void {
    const { height } = screen.getAllByRole('button', {
      name: /^Task \d+, /,
    })[0]!.props.style;
    fireEvent.scroll(screen.getByTestId('chart-rows'), {
      nativeEvent: { contentOffset: { y: rowIndex * height } },
    });
  }

  test('mount only the rows near the viewport', async () => {
    await renderTimeline(tasks);

    scrollToRow(250);

    expect(screen.getByText('Task 251')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Task \d+$/).length).toBeLessThanOrEqual(30);
  });

  test('need less than 100 MB of Android bitmaps at density 3', async () => {
    await renderTimeline(tasks);
    scrollToRow(250);

    fireEvent.press(screen.getByRole('radio', { name: 'Days' }));
    await screen.findByRole('radio', { name: 'Days', checked: true });

    const area = screen
      .UNSAFE_getAllByType(Svg)
      .filter(svg => svg.props.testID === 'chart-svg')
      .reduce((sum, svg) => sum + svg.props.width * svg.props.height, 0);
    expect(area).toBeGreaterThan(0);
    expect(area * 3 * 3 * 4).toBeLessThan(100_000_000);
  });
});
