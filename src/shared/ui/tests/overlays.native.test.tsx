import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  within,
} from '@testing-library/react-native';
import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useState, type ReactNode } from 'react';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { ActionMenu } from '../ActionMenu';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { UiProvider } from '../UiProvider';
import { useConfirm } from '../useConfirm';

function askQuestion(wrapper = UiProvider) {
  const { result } = renderHook(useConfirm, { wrapper });
  const ask = (title: string) => {
    let answer!: Promise<boolean>;
    act(() => {
      answer = result.current({ title, confirmLabel: 'Yes' });
    });
    return answer;
  };
  return { answer: ask('Delete it?'), ask };
}

test.each([
  ['Yes', true],
  ['Cancel', false],
])('a question answered with "%s" resolves to %s', async (name, expected) => {
  const { answer } = askQuestion();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await answer).toBe(expected);
});

test("Android's back button declines a question", async () => {
  const { answer } = askQuestion();

  fireEvent(screen.getByLabelText('Delete it?'), 'requestClose');

  expect(await answer).toBe(false);
});

test('a second question declines the first', async () => {
  const { answer, ask } = askQuestion();

  void ask('Discard it?');

  expect(await answer).toBe(false);
});

test('a question asked over a sheet is presented from inside that sheet', () => {
  askQuestion(({ children }: { children: ReactNode }) => (
    <UiProvider>
      {children}
      <Sheet isOpen title="Budget" onClose={jest.fn()}>
        <Text>Content</Text>
      </Sheet>
    </UiProvider>
  ));

  expect(
    within(screen.getByLabelText('Budget')).getByText('Delete it?'),
  ).toBeOnTheScreen();
});

test('a question is declined when the sheet under it closes', async () => {
  let closeSheet!: () => void;
  function ClosableSheet({ children }: { children: ReactNode }) {
    const [isOpen, setIsOpen] = useState(true);
    useEffect(() => {
      closeSheet = () => setIsOpen(false);
    }, []);
    return (
      <UiProvider>
        {children}
        <Sheet isOpen={isOpen} title="Budget" onClose={jest.fn()}>
          <Text>Content</Text>
        </Sheet>
      </UiProvider>
    );
  }
  const { answer } = askQuestion(ClosableSheet);

  act(closeSheet);

  expect(await answer).toBe(false);
});

test('a menu runs the chosen action once, after it has closed', () => {
  const openMenusAtRun: unknown[] = [];
  function Menu() {
    const [isOpen, setIsOpen] = useState(true);
    const onPress = () => openMenusAtRun.push(screen.queryByText('Add photo'));
    return (
      <ActionMenu
        isOpen={isOpen}
        title="Add photo"
        onClose={() => setIsOpen(false)}
        actions={[{ label: 'Camera', icon: Camera, onPress }]}
      />
    );
  }
  render(<Menu />, { wrapper: UiProvider });

  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));

  expect(openMenusAtRun).toEqual([null]);
});

test.each([
  { translationY: 120, expectedCallCount: 1 },
  { translationY: 30, expectedCallCount: 0 },
])(
  'dragging a sheet down by $translationY asks to close it $expectedCallCount times',
  async ({ translationY, expectedCallCount }) => {
    const onClose = jest.fn();
    render(
      <Sheet isOpen title="Budget" onClose={onClose}>
        <Text>Content</Text>
      </Sheet>,
      { wrapper: UiProvider },
    );

    await act(async () =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY }]),
    );

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);
