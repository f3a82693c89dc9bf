import { execFileSync } from 'node:child_process';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { Badge } from '../src/shared/ui/Badge';
import { Button } from '../src/shared/ui/Button';
import { Sheet } from '../src/shared/ui/Sheet';
import { Stepper } from '../src/shared/ui/Stepper';
import { Text } from '../src/shared/ui/Text';
import { ThemeProvider } from '../src/shared/ui/theme/ThemeProvider';
import { UiProvider } from '../src/shared/ui/UiProvider';

// The browser applies classes as CSS. These tests run NativeWind's phone runtime instead.
const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: 'ios' },
  encoding: 'utf8',
  stdio: 'pipe',
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

test('text takes its size and colour from the theme', () => {
  render(<Text>Budget</Text>, { wrapper: UiProvider });

  expect(screen.getByText('Budget')).toHaveStyle({
    fontSize: 15,
    lineHeight: 21,
    color: 'rgba(15, 23, 42, 1)',
  });
});

test('text follows a change of theme', () => {
  const renderText = (scheme: 'light' | 'dark') => (
    <ThemeProvider scheme={scheme}>
      <Text>Budget</Text>
    </ThemeProvider>
  );
  render(renderText('light'));

  screen.rerender(renderText('dark'));

  expect(screen.getByText('Budget')).toHaveStyle({
    color: 'rgba(248, 250, 252, 1)',
  });
});

test("a sheet's content has the theme's colours", () => {
  render(
    <Sheet isOpen title="Budget" onClose={jest.fn()}>
      <Badge tone="accent" label="New" />
    </Sheet>,
    { wrapper: UiProvider },
  );

  expect(screen.getByText('New')).toHaveStyle({
    color: 'rgba(30, 64, 175, 1)',
  });
});

test('a button dims while it is pressed', () => {
  render(<Button label="Save" onPress={jest.fn()} />, { wrapper: UiProvider });

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.7);
});

test('a text alignment class reaches an input as its prop', () => {
  render(
    <Stepper label="Days" value="3" min={0} max={9} onChange={jest.fn()} />,
    { wrapper: UiProvider },
  );

  expect(screen.getByDisplayValue('3')).toHaveProp('textAlign', 'center');
});
