import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses `value` in the `Select` labelled `label`, opening and closing its wheel on iOS. */
export async function selectOption(
  label: string,
  value: string,
): Promise<void> {
  const isIos = Platform.OS === 'ios';
  if (isIos) {
    fireEvent.press(
      screen.getByRole('button', { name: new RegExp(`^${label}, `) }),
    );
  }
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(element => element.props.accessibilityLabel === label);
  if (!picker) {
    throw new Error(`No Select has the label "${label}".`);
  }
  await act(async () => picker.props.onValueChange(value));
  if (isIos) {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}
