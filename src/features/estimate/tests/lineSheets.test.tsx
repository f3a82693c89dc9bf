import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { expectTotal, openEstimate } from './openEstimate';
import { buildEstimateLine } from '../../../../test/factories';
import { fillField, pressButton } from '../../../../test/renderApp';
import { selectOption } from '../../../../test/selectOption';
import { buildSmallProject } from '../../../../test/smallCatalogue';

describe('a benchmark line', () => {
  it('previews the amount of a typed quantity', async () => {
    await openEstimate();
    await pressButton(/^Vinyl flooring/);

    await fillField('Your quantity', '50.5');

    await waitFor(() =>
      expect(screen.getByTestId('line-preview')).toHaveTextContent('$3,535'),
    );
  });

  it("takes the user's rate", async () => {
    await openEstimate();
    await pressButton(/^Vinyl flooring/);

    await fillField('Your rate per m²', '60');
    await pressButton('Save');

    await expectTotal('$6,608');
    expect(screen.getByText('Edited')).toBeOnTheScreen();
  });

  it('has no quantity field when it is a lot', async () => {
    await openEstimate();

    await pressButton(/^Door frames/);

    await screen.findByLabelText('Your price');
    expect(screen.queryByLabelText('Your quantity')).toBeNull();
  });

  it('can be left out', async () => {
    await openEstimate();
    await pressButton(/^Vinyl flooring/);

    fireEvent.press(
      await screen.findByRole('switch', { name: 'Leave out of the estimate' }),
    );
    await pressButton('Save');

    await expectTotal('$3,008');
  });

  it('can be reset', async () => {
    await openEstimate(
      buildSmallProject(
        {},
        { rateOverride: 10, quantityOverride: 5, isExcluded: true },
      ),
    );
    await pressButton(/^Vinyl flooring/);

    await pressButton('Reset to benchmark');
    await pressButton('Save');

    await expectTotal('$7,208');
  });

  it('refuses an amount above $10,000,000', async () => {
    await openEstimate();
    await pressButton(/^Vinyl flooring/);

    await fillField('Your rate per m²', '200000');
    await pressButton('Save');

    expect(
      await screen.findByText("An item can't come to more than $10,000,000"),
    ).toBeOnTheScreen();
  });

  it('keeps the rest of its category when no line was saved before', async () => {
    await openEstimate({ ...buildSmallProject(), estimateLine: [] });
    await pressButton(/^Vinyl flooring/);

    await fillField('Your rate per m²', '60');
    await pressButton('Save');

    await expectTotal('$6,608');
  });
});

describe('a custom line', () => {
  function buildProjectWithPlatform() {
    const records = buildSmallProject();
    return {
      ...records,
      estimateLine: [
        ...records.estimateLine,
        buildEstimateLine({ item: 'Platform', rateOverride: 900 }),
      ],
    };
  }

  it('is priced as quantity × rate, with no age factor', async () => {
    await openEstimate(buildSmallProject({ ageYears: 25 }));
    await pressButton('Add item');

    await fillField('Item', 'Feature wall');
    await selectOption('Category', 'painting');
    fireEvent.press(screen.getByRole('radio', { name: 'Per m²' }));
    await fillField('Quantity', '8');
    await fillField('Rate', '25');
    await pressButton('Save');

    await expectTotal('$8,128');
  });

  it('prices a category without a benchmark', async () => {
    await openEstimate(buildSmallProject({ categoryIds: ['exterior'] }));
    await pressButton(/^Add your own price/);

    await fillField('Item', 'Awning');
    await fillField('Price', '1,500');
    await pressButton('Save');

    await expectTotal('$1,500');
    expect(screen.queryByText('Some work is not in this total')).toBeNull();
  });

  it('can be edited', async () => {
    await openEstimate(buildProjectWithPlatform());
    await pressButton(/^Platform/);

    await fillField('Price', '1000');
    await pressButton('Save');

    await expectTotal('$8,208');
  });

  it('is deleted after a confirmation', async () => {
    await openEstimate(buildProjectWithPlatform());
    await pressButton(/^Platform/);

    await pressButton('Delete item');
    await pressButton('Delete');

    await expectTotal('$7,208');
  });
});
