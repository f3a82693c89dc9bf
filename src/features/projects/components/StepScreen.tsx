import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { Text } from '../../../shared/ui/Text';

const STEP_NUMBERS = [1, 2, 3] as const;

interface StepScreenProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  heading: string;
  description?: string;
  spacing?: 'cards' | 'form';
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a step of the new project flow. */
export function StepScreen({
  stepNumber,
  heading,
  description,
  spacing,
  footer,
  children,
}: StepScreenProps): ReactElement {
  return (
    <Screen
      title="New project"
      subtitle={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
      shouldShowSyncStatus={false}
      toolbar={
        <View className="flex-row gap-1.5">
          {STEP_NUMBERS.map(number => (
            <ProgressBar
              key={number}
              fraction={number <= stepNumber ? 1 : 0}
              size="thin"
              className="flex-1"
            />
          ))}
        </View>
      }
      footer={footer}
    >
      <ScreenScroll spacing={spacing}>
        <View className="gap-0.5">
          <Text role="heading" variant="title">
            {heading}
          </Text>
          {description ? (
            <Text color="mutedForeground">{description}</Text>
          ) : null}
        </View>
        {children}
      </ScreenScroll>
    </Screen>
  );
}
