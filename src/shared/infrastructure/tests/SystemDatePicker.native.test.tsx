import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { UiProvider } from '../../ui/UiProvider';
import { SystemDatePicker } from '../SystemDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const isAndroid = Platform.OS === 'android';

/** What the user does in each platform's picker. */
const picker = isAndroid
  ? {
      getProps: () => openDialog.mock.calls[0]![0],
      confirm() {},
      cancel: () => openDialog.mock.calls[0]![0].onDismiss?.(),
    }
  : {
      getProps: () => screen.UNSAFE_getByType(DateTimePicker).props,
      confirm: () =>
        fireEvent.press(screen.getByRole('button', { name: 'Done' })),
      cancel: () =>
        fireEvent.press(screen.getByRole('button', { name: 'Close' })),
    };

function renderPicker() {
  openDialog.mockClear();
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  render(<SystemDatePicker label="Date" value="2027-03-01" {...callbacks} />, {
    wrapper: UiProvider,
  });
  return callbacks;
}

test('opens on the local calendar day of the value', () => {
  renderPicker();

  expect(picker.getProps().value.toDateString()).toBe('Mon Mar 01 2027');
});

test.each([
  ['the start', new Date(2027, 4, 8, 0, 0)],
  ['the end', new Date(2027, 4, 8, 23, 59)],
])('selects the local calendar day of a time at %s of it', (_name, date) => {
  const { onSelect } = renderPicker();

  act(() => picker.getProps().onValueChange({}, date));
  picker.confirm();

  expect(onSelect.mock.calls).toEqual([['2027-05-08']]);
});

test('reports a cancelled picker without a selection', () => {
  const { onSelect, onDismiss } = renderPicker();

  picker.cancel();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});

test('does not open another dialog when its callbacks change', () => {
  renderPicker();

  screen.rerender(
    <SystemDatePicker
      label="Date"
      value="2027-03-01"
      onSelect={jest.fn()}
      onDismiss={jest.fn()}
    />,
  );

  expect(openDialog).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
