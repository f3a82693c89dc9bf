import { screen, waitFor } from '@testing-library/react-native';

import { expectTotal, openEstimate } from './openEstimate';
import { buildEstimateLine } from '../../../../test/factories';
import { pressButton } from '../../../../test/renderApp';
import { buildSmallProject } from '../../../../test/smallCatalogue';

describe('Estimate', () => {
  it("shows each category's subtotal and share", async () => {
    await openEstimate();

    expect(
      await screen.findByRole('button', { name: /^Flooring/ }),
    ).toHaveTextContent('Flooring$4,70865%');
  });

  it('shows the age factor in the arithmetic of an older home', async () => {
    await openEstimate(buildSmallProject({ ageYears: 12 }));

    expect(await screen.findByText('60 m² × $70 × 1.05')).toBeOnTheScreen();
  });

  it('hides the lines of a collapsed category only', async () => {
    await openEstimate();

    await pressButton(/^Flooring/);

    await waitFor(() =>
      expect(screen.queryByText('Vinyl flooring')).toBeNull(),
    );
    expect(screen.getByText('Wall paint')).toBeOnTheScreen();
  });

  it('shows a category without a benchmark at $0, with a warning', async () => {
    await openEstimate(
      buildSmallProject({ categoryIds: ['flooring', 'exterior'] }),
    );

    expect(
      await screen.findByRole('button', { name: /^Roof and exterior/ }),
    ).toHaveTextContent(/\$0No benchmark/);
    expect(
      screen.getByText('Some work is not in this total'),
    ).toBeOnTheScreen();
  });

  it('says when the figures of a property type are extrapolated', async () => {
    await openEstimate(buildSmallProject({ propertyTypeId: 'shophouse' }));

    expect(
      await screen.findByText(/figures are extrapolated/),
    ).toBeOnTheScreen();
  });

  it('mounts only a window of 500 lines', async () => {
    const estimateLine = Array.from({ length: 496 }, () =>
      buildEstimateLine({ rateOverride: 10 }),
    );

    await openEstimate({ ...buildSmallProject(), estimateLine });

    await expectTotal('$12,168');
    expect(screen.getAllByTestId('line-amount').length).toBeLessThan(30);
  });

  it('groups the lines by the source of their rates', async () => {
    await openEstimate(buildSmallProject({}, { rateOverride: 10 }));

    await pressButton('Where the rates come from');

    expect(await screen.findByText('2 items · $2,500 · 69%')).toBeOnTheScreen();
    expect(screen.getByText('Your own prices')).toBeOnTheScreen();
  });
});

describe('Set as budget', () => {
  it('copies the total', async () => {
    const { listSynced } = await openEstimate();

    await pressButton('Set as budget');

    await waitFor(() =>
      expect(listSynced('project')).toMatchObject([{ budgetSgd: 7208 }]),
    );
  });

  it('asks before replacing another budget', async () => {
    await openEstimate(buildSmallProject({ budgetSgd: 9000 }));

    await pressButton('Set as budget');

    expect(
      await screen.findByText('Your budget changes from $9,000 to $7,208.'),
    ).toBeOnTheScreen();
  });

  it('refuses a total of $0', async () => {
    await openEstimate(buildSmallProject({ categoryIds: ['exterior'] }));

    await pressButton('Set as budget');

    expect(
      await screen.findByText(/^A budget must be above \$0/),
    ).toBeOnTheScreen();
  });
});

describe('Update to latest rates', () => {
  it('is not offered while the saved rates are current', async () => {
    await openEstimate();

    await expectTotal('$7,208');

    expect(screen.queryByText('Update to latest rates')).toBeNull();
  });

  it('previews the new total, then applies it', async () => {
    await openEstimate(buildSmallProject({}, { rateStandard: 60 }));
    await pressButton(/^Update to latest rates/);
    await screen.findByText(/^Estimate changes from \$6,608 to \$7,208\./);

    await pressButton('Update');

    await expectTotal('$7,208');
    expect(screen.queryByText('Update to latest rates')).toBeNull();
  });
});
