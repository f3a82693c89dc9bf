import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '../ErrorBoundary';
import { Text } from '../Text';

test('shows Retry after a render error, and then the recovered content', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Rendering failed.');
    }
    return <Text>Recovered</Text>;
  }
  render(<Content />, { wrapper: ErrorBoundary });

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
