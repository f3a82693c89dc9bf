import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { CategoryIcon } from '../../../shared/ui/CategoryIcon';
import { CheckboxRow } from '../../../shared/ui/CheckboxRow';
import { Chip } from '../../../shared/ui/Chip';
import { AmountField } from '../../../shared/ui/form/AmountField';
import { Text } from '../../../shared/ui/Text';
import type {
  QuoteFormOutput,
  QuoteFormValues,
} from '../domain/quoteFormValues';

interface QuoteWorkRowProps {
  control: Control<QuoteFormValues, unknown, QuoteFormOutput>;
  index: number;
  categoryId: string;
  categoryName: string;
  /** Undefined for a category outside the project's scope. */
  estimateCents: number | undefined;
}

export function QuoteWorkRow({
  control,
  index,
  categoryId,
  categoryName,
  estimateCents,
}: QuoteWorkRowProps): ReactElement {
  const isItemised = useWatch({ control, name: 'pricing' }) === 'itemised';
  const { value: isCovered, onChange: setIsCovered } = useController({
    control,
    name: `rows.${index}.isCovered`,
  }).field;
  const { value: isIncluded, onChange: setIsIncluded } = useController({
    control,
    name: `rows.${index}.isIncluded`,
  }).field;

  return (
    <View>
      <CheckboxRow
        leading={
          <CategoryIcon
            categoryId={categoryId}
            tone={isCovered ? 'accent' : 'neutral'}
          />
        }
        title={categoryName}
        accessibilityLabel={categoryName}
        subtitle={
          estimateCents === undefined
            ? 'Not in your estimate'
            : `Estimate ${formatMoney(estimateCents)}`
        }
        isChecked={isCovered}
        onChange={setIsCovered}
      />
      {isCovered && isItemised ? (
        <View className="flex-row items-start gap-2 px-4 pb-3">
          {isIncluded ? (
            <Text
              variant="footnote"
              color="mutedForeground"
              className="flex-1 self-center"
            >
              Part of another amount
            </Text>
          ) : (
            <AmountField
              control={control}
              name={`rows.${index}.amount`}
              label={`${categoryName} amount`}
              isLabelHidden
              className="flex-1"
            />
          )}
          <View className="py-[3px]">
            <Chip
              label="Included"
              accessibilityLabel={`${categoryName} included`}
              isSelected={isIncluded}
              onPress={() => setIsIncluded(!isIncluded)}
            />
          </View>
        </View>
      ) : null}
    </View>
  );
}
