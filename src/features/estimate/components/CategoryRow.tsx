import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { EstimateCategory } from '../../../shared/domain/estimate/calculateEstimate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { Badge } from '../../../shared/ui/Badge';
import { CategoryIcon } from '../../../shared/ui/CategoryIcon';
import { Icon } from '../../../shared/ui/Icon';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import { useHasRoomForRowIcon } from '../../../shared/ui/useHasRoomForRowIcon';
import { formatShare } from '../domain/formatShare';

interface CategoryRowProps {
  name: string;
  category: EstimateCategory;
  totalCents: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function CategoryRow({
  name,
  category,
  totalCents,
  isExpanded,
  onPress,
}: CategoryRowProps): ReactElement {
  const { categoryId, subtotalCents, hasBenchmark } = category;
  const hasRoomForIcon = useHasRoomForRowIcon();
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      className="flex-row items-center gap-3 py-3 pl-4 pr-3 active:bg-muted"
    >
      {hasRoomForIcon ? <CategoryIcon categoryId={categoryId} /> : null}
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <Text weight="semibold" className="flex-1">
            {name}
          </Text>
          <Text testID="category-subtotal" weight="semibold" isTabular>
            {formatMoney(subtotalCents)}
          </Text>
        </View>
        {hasBenchmark ? (
          <View className="flex-row items-center gap-2">
            <ProgressBar
              fraction={subtotalCents / totalCents}
              size="thin"
              className="flex-1"
            />
            <Text
              variant="footnote"
              color="mutedForeground"
              isTabular
              className="min-w-8 text-right"
            >
              {formatShare(subtotalCents, totalCents)}
            </Text>
          </View>
        ) : (
          <Badge label="No benchmark" tone="warning" className="self-start" />
        )}
      </View>
      <Icon
        icon={isExpanded ? ChevronUp : ChevronDown}
        color="mutedForeground"
        size={18}
      />
    </Pressable>
  );
}
