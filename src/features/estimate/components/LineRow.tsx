import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PricedLine } from '../../../shared/domain/estimate/priceLine';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { Badge } from '../../../shared/ui/Badge';
import { ListRow } from '../../../shared/ui/ListRow';
import { Text } from '../../../shared/ui/Text';
import { describeArithmetic, getItemName } from '../domain/describeLine';

interface LineRowProps {
  line: PricedLine;
  onPress: () => void;
}

function LineBadge({ line }: { line: PricedLine }): ReactElement | null {
  if (line.record.isExcluded) {
    return <Badge label="Left out" />;
  }
  if (line.isCustom) {
    return <Badge label="Your item" tone="accent" />;
  }
  return line.isOverridden ? <Badge label="Edited" tone="accent" /> : null;
}

export function LineRow({ line, onPress }: LineRowProps): ReactElement {
  const color = line.record.isExcluded ? 'mutedForeground' : 'foreground';
  return (
    <ListRow
      title={getItemName(line.record)}
      titleWeight="regular"
      titleColor={color}
      subtitle={describeArithmetic(line)}
      trailing={
        <View className="items-end">
          <Text testID="line-amount" color={color} isTabular>
            {formatMoney(line.amountCents)}
          </Text>
          <LineBadge line={line} />
        </View>
      }
      onPress={onPress}
    />
  );
}
