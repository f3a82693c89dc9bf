import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { useCountdown } from '../hooks/useCountdown';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from its mount. Change its `key` to count again. */
export function ResendButton(
  props: Pick<ButtonProps, 'onPress' | 'isLoading'>,
): ReactElement {
  const secondsLeft = useCountdown(RESEND_DELAY_SECONDS);
  if (secondsLeft === 0) {
    return (
      <Button label="Send a new code" variant="plain" size="small" {...props} />
    );
  }
  return (
    <View className="min-h-11 justify-center">
      <Text color="mutedForeground" isTabular className="text-center">
        Send a new code in {secondsLeft} s
      </Text>
    </View>
  );
}
