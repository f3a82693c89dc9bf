import { fireEvent, render, screen } from '@testing-library/react-native';

import { Stepper } from '../Stepper';

test.each([
  ['5', 'Increase days', '6'],
  ['5', 'Decrease days', '4'],
  ['', 'Increase days', '1'],
  ['999', 'Decrease days', '120'],
])('from "%s", %s gives "%s"', (value, name, expected) => {
  const onChange = jest.fn();
  render(
    <Stepper
      label="Days"
      min={1}
      max={120}
      value={value}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});
