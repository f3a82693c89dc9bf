import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  renderProject,
} from '../../../../test/renderApp';
import {
  buildSmallProject,
  serveSmallCatalogue,
} from '../../../../test/smallCatalogue';
import type { Project } from '../../../shared/api/records';

async function openSettings(overrides?: Partial<Project>) {
  const { api, userId } = await renderProject('Overview', {
    records: buildSmallProject(overrides),
    prepare: serveSmallCatalogue,
  });
  await pressButton('Project settings');
  return {
    expectProjects: (expected: Partial<Project>[]) =>
      waitFor(() =>
        expect(api.listRecords(userId, 'project')).toMatchObject(expected),
      ),
  };
}

async function fillPeriod(startDate: string, endDate: string) {
  await pressButton(/^Add no-work period/);
  await fillField('Reason', 'Shutdown');
  await pressButton(/^First day/);
  await fillField('Date picker', startDate);
  await pressButton(/^Last day/);
  await fillField('Date picker', endDate);
  await pressButton('Add period');
}

describe('project settings', () => {
  it('preview the new estimate before saving', async () => {
    await openSettings();

    await fillField('Property age', '25');

    expect(
      await screen.findByText('Estimate changes from $7,208 to $7,928'),
    ).toBeOnTheScreen();
  });

  it('save the name and the public holiday switch', async () => {
    const { expectProjects } = await openSettings();

    await fillField('Project name', '淡滨尼 🏠');
    fireEvent.press(
      screen.getByRole('switch', { name: 'Skip public holidays' }),
    );
    await pressButton('Save');

    await expectProjects([
      { name: '淡滨尼 🏠', shouldSkipPublicHolidays: true },
    ]);
  });

  it('save a no-work period after previewing its effect on Handover', async () => {
    const { expectProjects } = await openSettings();
    await fillPeriod('2027-03-02', '2027-03-04');
    await screen.findByText(/^Handover moves from/);

    await pressButton('Save');

    await expectProjects([
      {
        noWorkPeriods: [
          { name: 'Shutdown', startDate: '2027-03-02', endDate: '2027-03-04' },
        ],
      },
    ]);
  });

  it('refuse a no-work period that ends before it starts', async () => {
    await openSettings();

    await fillPeriod('2027-03-04', '2027-03-02');

    expect(
      await screen.findByText("The last day can't be before the first day"),
    ).toBeOnTheScreen();
  });

  it('remove a no-work period', async () => {
    const { expectProjects } = await openSettings({
      noWorkPeriods: [
        { name: 'Shutdown', startDate: '2027-03-02', endDate: '2027-03-04' },
      ],
    });

    await pressButton('Remove Shutdown');
    await pressButton('Save');

    await expectProjects([{ noWorkPeriods: [] }]);
  });

  it('delete the project after asking, and return to Projects', async () => {
    const { expectProjects } = await openSettings();

    await pressButton('Delete project');
    await pressButton('Delete');

    expect(
      await screen.findByText('Start your first renovation'),
    ).toBeOnTheScreen();
    await expectProjects([]);
  });
});
