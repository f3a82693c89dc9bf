import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { SaveButton } from '../form/SaveButton';
import { Input } from '../Input';
import { Select } from '../Select';
import { UiProvider } from '../UiProvider';

test("the screen reader speaks a field's error when it appears", () => {
  render(<Input label="Amount" />);

  screen.rerender(<Input label="Amount" error="Enter an amount" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter an amount',
  );
});

test('the screen reader speaks why a save failed', () => {
  const form = { submit: jest.fn(), isSaving: false, saveError: 'No storage' };

  render(<SaveButton form={form} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'No storage',
  );
});

test('a select without a value offers its placeholder first', () => {
  render(
    <Select
      label="Category"
      options={[{ value: 'tiling', label: 'Tiling' }]}
      value=""
      onChange={jest.fn()}
    />,
    { wrapper: UiProvider },
  );

  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Category, Choose' }));
  }

  expect(screen.UNSAFE_getByType(Picker).props.children).toMatchObject([
    { props: { value: '', label: 'Choose' } },
    { props: { value: 'tiling', label: 'Tiling' } },
  ]);
});
