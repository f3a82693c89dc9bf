import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { expectTotal, openEstimate } from './openEstimate';
import { buildExpense } from '../../../../test/factories';
import { pressButton } from '../../../../test/renderApp';
import { buildSmallProject } from '../../../../test/smallCatalogue';
import type { Task } from '../../../shared/api/records';

async function toggleCategory(name: RegExp) {
  await pressButton('Edit scope');
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

async function saveWithoutStartedPainting() {
  const records = buildSmallProject();
  const task = records.task.map(record => ({
    ...record,
    status: 'in_progress' as const,
  }));
  const app = await openEstimate({ ...records, task });
  await toggleCategory(/^Painting/);
  await pressButton('Save');
  return app;
}

function getNames(tasks: Task[]): string[] {
  return tasks.map(task => task.name).sort();
}

describe('Edit scope', () => {
  it('previews the new total', async () => {
    await openEstimate();

    await toggleCategory(/^Doors/);

    expect(
      await screen.findByText('Estimate changes from $7,208 to $8,208'),
    ).toBeOnTheScreen();
  });

  it('adds the lines and the task of a new category', async () => {
    const { listSynced } = await openEstimate();

    await toggleCategory(/^Doors/);
    await pressButton('Save');

    await waitFor(() =>
      expect(getNames(listSynced('task'))).toEqual([
        'Doors',
        'Flooring',
        'Handover',
        'Painting',
      ]),
    );
    expect(listSynced('estimateLine')).toContainEqual(
      expect.objectContaining({ item: 'Main door' }),
    );
  });

  it('starts a task added in mid-project no earlier than today', async () => {
    const { listSynced } = await openEstimate(
      buildSmallProject({ startDate: '2027-01-04' }),
    );

    await toggleCategory(/^Doors/);
    await pressButton('Save');

    await waitFor(() =>
      expect(listSynced('task')).toContainEqual(
        expect.objectContaining({ name: 'Doors', earlyStart: '2027-03-01' }),
      ),
    );
  });

  it('deletes the task of a removed category without asking if it has not started', async () => {
    const { listSynced } = await openEstimate();

    await toggleCategory(/^Painting/);
    await pressButton('Save');

    await waitFor(() =>
      expect(getNames(listSynced('task'))).toEqual(['Flooring', 'Handover']),
    );
  });

  it("keeps the due date of a removed task's unpaid stage", async () => {
    const records = buildSmallProject();
    const stage = buildExpense({
      taskId: records.task.find(task => task.name === 'Flooring')!.id,
      date: '2027-02-01',
    });
    const { listSynced } = await openEstimate({ ...records, expense: [stage] });

    await toggleCategory(/^Flooring/);
    await pressButton('Save');

    await waitFor(() =>
      expect(listSynced('expense')).toMatchObject([{ date: '2027-03-04' }]),
    );
  });

  it.each([
    ['Keep on timeline', ['Flooring', 'Handover', 'Painting']],
    ['Remove from timeline', ['Flooring', 'Handover']],
  ])(
    'follows the answer %p about a task that has started',
    async (answer, taskNames) => {
      const { listSynced } = await saveWithoutStartedPainting();

      await pressButton(answer);

      await waitFor(() =>
        expect(listSynced('project')).toMatchObject([
          { categoryIds: ['flooring'] },
        ]),
      );
      expect(getNames(listSynced('task'))).toEqual(taskNames);
    },
  );

  it.each([
    ['Cancel', () => pressButton('Cancel')],
    [
      'a dismissal',
      async () =>
        fireEvent(await screen.findByText(/^Already started/), 'requestClose'),
    ],
  ])('stays in the form and saves nothing after %s', async (_, closeDialog) => {
    const { listSynced } = await saveWithoutStartedPainting();

    await closeDialog();

    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(screen.getByText(/^Estimate changes from/)).toBeOnTheScreen();
    expect(listSynced('project')).toMatchObject([
      { categoryIds: ['flooring', 'painting'] },
    ]);
  });

  it("restores a category's overrides when it returns to the scope", async () => {
    const { estimateLine } = buildSmallProject({}, { rateOverride: 60 });
    await openEstimate({
      ...buildSmallProject({ categoryIds: ['painting'] }),
      estimateLine,
    });

    await toggleCategory(/^Flooring/);
    await pressButton('Save');

    await expectTotal('$6,608');
  });

  it('refuses an empty scope', async () => {
    await openEstimate(buildSmallProject({ categoryIds: ['painting'] }));

    await toggleCategory(/^Painting/);
    await pressButton('Save');

    expect(
      await screen.findByText('Choose at least one category of work'),
    ).toBeOnTheScreen();
  });
});
