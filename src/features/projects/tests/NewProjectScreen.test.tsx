import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  chooseCategories,
  continueToScope,
  createProject,
  fillProperty,
} from './newProjectSteps';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../../../../test/renderApp';
import { serveSmallCatalogue } from '../../../../test/smallCatalogue';

describe('step 1', () => {
  it('names every missing field', async () => {
    await renderApp();
    await pressButton('New project');

    await pressButton('Continue');

    expect(
      (await screen.findAllByRole('alert')).map(error => error.props.children),
    ).toEqual([
      'Give your project a name',
      'Choose your property type',
      'Enter a number from 10 to 1,000',
      'Enter a whole number from 0 to 99',
    ]);
  });

  it('reads the typed area as square feet after the unit is switched', async () => {
    await renderApp();
    await fillProperty({ floorArea: '1,076' });

    await pressButton('m², switch to sq ft');

    expect(
      await screen.findByText(
        /^About 100 m²\. Typical for this type: .* sq ft\.$/,
      ),
    ).toBeOnTheScreen();
  });

  it('offers square feet for an area that is far too large in square metres', async () => {
    await renderApp();
    await fillProperty({ floorArea: '990' });
    fireEvent(screen.getByLabelText('Floor area'), 'blur');

    await pressButton('Use sq ft');

    expect(await screen.findByText(/^About 92 m²\./)).toBeOnTheScreen();
  });

  it('turns a year of completion into an age', async () => {
    await renderApp();

    await fillProperty({ ageYears: '1998' });

    expect(screen.getByLabelText('Property age')).toHaveDisplayValue('29');
  });

  it('explains the age factor of an older home', async () => {
    await renderApp();

    await fillProperty({ ageYears: '24' });

    expect(
      await screen.findByText('Homes 20 years or older cost about 10% more.'),
    ).toBeOnTheScreen();
  });

  it('asks before discarding what was typed', async () => {
    await renderApp();
    await pressButton('New project');
    await fillField('Project name', 'Marina condo');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('step 2', () => {
  async function openScopeStep() {
    await renderApp({ prepare: serveSmallCatalogue });
    await fillProperty();
    await continueToScope();
  }

  it('opens with nothing ticked and without expense-only categories', async () => {
    await openScopeStep();

    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
    expect(screen.queryByText('Appliances')).toBeNull();
  });

  it('shows the total and the weeks of the current choice', async () => {
    await openScopeStep();

    await chooseCategories('Flooring', 'Painting');
    fireEvent.press(screen.getByRole('radio', { name: 'Budget' }));

    await waitFor(() =>
      expect(screen.getByTestId('scope-total')).toHaveTextContent('$4,990'),
    );
    expect(
      screen.getByText(/^2 categories · about \d weeks$/),
    ).toBeOnTheScreen();
  });

  it("ticks a preset's categories", async () => {
    await openScopeStep();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Cosmetic refresh' }));

    expect(
      await screen.findByRole('checkbox', { name: /^Curtains/, checked: true }),
    ).toBeOnTheScreen();
  });

  it('keeps both steps when the user goes back and continues again', async () => {
    await openScopeStep();
    await chooseCategories('Flooring');

    await pressButton('Back');
    await screen.findByDisplayValue('Marina condo');
    await continueToScope();

    expect(screen.getByTestId('scope-total')).toHaveTextContent('$4,708');
  });
});

describe('step 3', () => {
  it('saves the project with its lines and tasks', async () => {
    const { api, userId } = await renderApp({ prepare: serveSmallCatalogue });

    await createProject();

    await waitFor(() =>
      expect(api.listRecords(userId, 'task')).toHaveLength(3),
    );
    expect(api.listRecords(userId, 'estimateLine')).toHaveLength(4);
    expect(api.listRecords(userId, 'project')).toMatchObject([
      {
        name: 'Marina condo',
        floorAreaSqm: 100,
        ageYears: 5,
        startDate: '2027-03-29',
        budgetSgd: null,
      },
    ]);
  });

  it('opens the Dashboard offline and syncs after reconnecting', async () => {
    const { api, userId, setOnline } = await renderApp({
      prepare: serveSmallCatalogue,
    });
    await screen.findByText('Start your first renovation');
    act(() => setOnline(false));
    await createProject();
    await screen.findByRole('tab', { name: 'Overview', selected: true });

    act(() => setOnline(true));

    await waitFor(() =>
      expect(api.listRecords(userId, 'project')).toHaveLength(1),
    );
  });

  it('keeps the plan after a storage failure and saves it on Retry', async () => {
    const { services } = await renderApp({ prepare: serveSmallCatalogue });
    await fillProperty();
    await continueToScope();
    await chooseCategories('Flooring');
    const setMany = jest
      .spyOn(services.keyValueStore, 'setMany')
      .mockRejectedValue(new Error('Disk full'));
    await pressButton('Continue');
    await screen.findByText(/^Couldn't save on this phone/);
    setMany.mockRestore();

    await pressButton('Retry');

    await openTab('Estimate');
    expect(await screen.findByTestId('estimate-total')).toHaveTextContent(
      '$4,708',
    );
  });
});
