import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { WorkCategory } from '../../../shared/api/catalogue';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { CategoryIcon } from '../../../shared/ui/CategoryIcon';
import { Checkbox } from '../../../shared/ui/CheckboxRow';
import { Text } from '../../../shared/ui/Text';
import { useHasRoomForRowIcon } from '../../../shared/ui/useHasRoomForRowIcon';

interface ScopeRowProps {
  category: WorkCategory;
  /** Null when the category has no lines for this property type. */
  subtotalCents: number | null;
  isChecked: boolean;
  onPress: () => void;
}

/** Unlike a `CheckboxRow`, it runs the description under the price, so that it fits one line. */
export function ScopeRow({
  category,
  subtotalCents,
  isChecked,
  onPress,
}: ScopeRowProps): ReactElement {
  const hasIcon = useHasRoomForRowIcon();
  const isUnpriced = subtotalCents === null;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      {hasIcon ? (
        <CategoryIcon
          categoryId={category.id}
          tone={isChecked ? 'accent' : 'neutral'}
        />
      ) : null}
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text weight="semibold" className="flex-1">
            {category.name}
          </Text>
          <Text
            variant="footnote"
            color={isChecked && isUnpriced ? 'warning' : 'mutedForeground'}
            isTabular
          >
            {isUnpriced ? 'No benchmark' : formatMoney(subtotalCents)}
          </Text>
        </View>
        <Text variant="footnote" color="mutedForeground">
          {category.description}
        </Text>
      </View>
      <Checkbox isChecked={isChecked} />
    </Pressable>
  );
}
