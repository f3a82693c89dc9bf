import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import type { EstimateLine } from '../../../shared/api/records';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { Text } from '../../../shared/ui/Text';
import { describeArithmetic } from '../domain/describeLine';
import type { PriceDraft } from '../domain/lineSchemas';

/** Enough for the factors to reproduce the amount, where the list's 2 may not. */
const QUANTITY_DECIMAL_PLACES = 4;

interface LinePreviewProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  schema: z.ZodType<Output, Values>;
  priceDraft: PriceDraft;
}

/** The amount that a line's form would save, with its arithmetic. */
export function LinePreview<
  Values extends FieldValues,
  Output extends Partial<EstimateLine>,
>({
  control,
  schema,
  priceDraft,
}: LinePreviewProps<Values, Output>): ReactElement {
  const fields = schema.safeParse(useWatch({ control })).data;
  const line = fields && priceDraft(fields);
  return (
    <View
      accessible
      aria-live="polite"
      className="rounded-control bg-muted px-4 py-3"
    >
      <Text testID="line-preview" variant="figure" isTabular>
        {line ? formatMoney(line.amountCents) : '—'}
      </Text>
      <Text variant="footnote" color="mutedForeground">
        {line
          ? describeArithmetic(line, QUANTITY_DECIMAL_PLACES)
          : 'Complete the details to see the amount'}
      </Text>
    </View>
  );
}
