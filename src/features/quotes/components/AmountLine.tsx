import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../shared/ui/Text';

interface AmountLineProps {
  label: string;
  value: string;
  isEmphasised?: boolean;
}

export function AmountLine({
  label,
  value,
  isEmphasised = false,
}: AmountLineProps): ReactElement {
  return (
    <View className="flex-row items-baseline justify-between gap-3">
      <Text color="mutedForeground" className="shrink">
        {label}
      </Text>
      <Text variant={isEmphasised ? 'figure' : 'body'} isTabular>
        {value}
      </Text>
    </View>
  );
}
