import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { chooseSegment, renderCosts } from './renderCosts';
import { buildExpense, buildVendor } from '../../../../test/factories';
import { fillField, pressButton } from '../../../../test/renderApp';

const tiler = buildVendor({ name: 'Ah Seng Tiling', phone: '+65 9123 4567' });

async function renderVendors() {
  const app = await renderCosts({
    vendor: [tiler],
    expense: [
      buildExpense({ vendorId: tiler.id, amount: 300, paid: true }),
      buildExpense({ vendorId: tiler.id, amount: 700 }),
    ],
  });
  await chooseSegment('Vendors');
  return app;
}

test('shows what a vendor has been paid and is owed', async () => {
  await renderVendors();

  expect(
    await screen.findByRole('button', {
      name: /^Ah Seng Tiling.*\$300 paid.*\$700 owed/,
    }),
  ).toBeOnTheScreen();
});

test('lists "No vendor" last, although it has the highest spend', async () => {
  await renderCosts({ vendor: [tiler], expense: [buildExpense()] });

  await chooseSegment('Vendors');

  const rows = await screen.findAllByText(/^(Ah Seng Tiling|No vendor)$/);
  expect(rows.at(-1)).toHaveTextContent('No vendor');
});

test('adds a vendor', async () => {
  await renderVendors();
  await pressButton('Add vendor');
  await fillField('Name', 'Flowright');

  await pressButton('Save');

  expect(
    await screen.findByRole('button', {
      name: /^Flowright.*Nothing paid or owed/,
    }),
  ).toBeOnTheScreen();
});

test("dials a vendor's number", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderVendors();

  await pressButton('Call Ah Seng Tiling');

  expect(openUrl).toHaveBeenCalledWith('tel:+6591234567');
});

test('shows the number on a device that cannot make calls', async () => {
  jest
    .spyOn(Linking, 'openURL')
    .mockRejectedValue(new Error('No app handles tel: URLs.'));
  await renderVendors();

  await pressButton('Call Ah Seng Tiling');

  expect(
    await screen.findByText(/The number is \+65 9123 4567/),
  ).toBeOnTheScreen();
});

test('keeps the expenses of a deleted vendor under "No vendor"', async () => {
  await renderVendors();
  await pressButton(/^Ah Seng Tiling/);
  await pressButton('Edit vendor');

  await pressButton('Delete vendor');
  await pressButton('Delete');
  await screen.findByText('No vendors yet');
  await chooseSegment('Expenses');
  await chooseSegment('By vendor');

  expect(
    await screen.findByRole('button', { name: 'No vendor, $1,000' }),
  ).toBeOnTheScreen();
});
