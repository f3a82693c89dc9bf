import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { LinePreview } from './LinePreview';
import type { EstimateLine } from '../../../shared/api/records';
import { formatDecimal } from '../../../shared/domain/estimate/formatDecimal';
import {
  priceLine,
  type PricedLine,
} from '../../../shared/domain/estimate/priceLine';
import { toCents } from '../../../shared/domain/money/cents';
import { formatAmountInput } from '../../../shared/domain/money/formatMoney';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useProject } from '../../../shared/hooks/useProject';
import { Button } from '../../../shared/ui/Button';
import { AmountField } from '../../../shared/ui/form/AmountField';
import { FormSheet } from '../../../shared/ui/form/FormSheet';
import { NumberField } from '../../../shared/ui/form/NumberField';
import { SwitchField } from '../../../shared/ui/form/SwitchField';
import type { SaveForm } from '../../../shared/ui/form/useSaveForm';
import { ListCard } from '../../../shared/ui/ListCard';
import { Text } from '../../../shared/ui/Text';
import { getItemName, getUnitNames } from '../domain/describeLine';
import { toLineUpdateEdit } from '../domain/lineEdits';
import {
  createOverrideSchema,
  toPriceValues,
  type LineOverrides,
  type OverrideValues,
} from '../domain/lineSchemas';
import { useLineWriter } from '../hooks/useLineWriter';

const NO_OVERRIDES: OverrideValues = {
  quantityOverride: '',
  rateOverride: '',
  isExcluded: false,
};

interface OverrideFieldsProps {
  form: SaveForm<OverrideValues, LineOverrides>;
  /** The line as the benchmark prices it. */
  benchmarkLine: PricedLine;
}

function OverrideFields({
  form,
  benchmarkLine,
}: OverrideFieldsProps): ReactElement {
  const { control } = form;
  const { record, quantity, unitRate, ageFactor } = benchmarkLine;
  const { singular, plural } = getUnitNames(record);
  const isLot = record.unit === 'lot';
  const hasOverrides = Object.values(useWatch({ control })).some(Boolean);

  return (
    <>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          {isLot ? null : (
            <NumberField
              control={control}
              name="quantityOverride"
              label="Your quantity"
              placeholder={formatDecimal(quantity)}
              suffix={plural}
              hasDecimals
              className="flex-1"
            />
          )}
          <AmountField
            control={control}
            name="rateOverride"
            label={isLot ? 'Your price' : `Your rate per ${singular}`}
            placeholder={formatAmountInput(toCents(unitRate))}
            className="flex-1"
          />
        </View>
        <Text variant="footnote" color="mutedForeground">
          Leave blank to use our figure. Yours is used in every tier
          {ageFactor === 1
            ? '.'
            : ', with nothing added to your rate for the age of the home.'}
        </Text>
      </View>
      <ListCard>
        <SwitchField
          control={control}
          name="isExcluded"
          title="Leave out of the estimate"
        />
      </ListCard>
      {hasOverrides ? (
        <Button
          label="Reset to benchmark"
          icon={RotateCcw}
          variant="plain"
          size="small"
          onPress={() => form.reset(NO_OVERRIDES, { keepDefaultValues: true })}
        />
      ) : null}
    </>
  );
}

interface OverrideSheetProps {
  record: EstimateLine;
  onClosed: () => void;
}

/** Edits the quantity, rate and exclusion of a benchmark line. */
export function OverrideSheet({
  record,
  onClosed,
}: OverrideSheetProps): ReactElement {
  const project = useProject(record.projectId);
  const writeLines = useLineWriter(record.projectId);
  const source = useCatalogue().benchmarks.find(
    ({ id }) => id === record.benchmarkId,
  )?.source;
  const priceDraft = (fields: Partial<EstimateLine>) =>
    priceLine({ ...record, ...fields }, project);
  const schema = createOverrideSchema(priceDraft);

  return (
    <FormSheet
      title={getItemName(record)}
      subtitle={source ? `Source: ${source}` : undefined}
      schema={schema}
      defaultValues={{
        ...toPriceValues(record),
        isExcluded: record.isExcluded,
      }}
      onSave={(_, changes) =>
        writeLines([toLineUpdateEdit(record.id, changes)])
      }
      onClosed={onClosed}
    >
      {form => (
        <>
          <LinePreview
            control={form.control}
            schema={schema}
            priceDraft={priceDraft}
          />
          <OverrideFields
            form={form}
            benchmarkLine={priceDraft({
              quantityOverride: null,
              rateOverride: null,
            })}
          />
        </>
      )}
    </FormSheet>
  );
}
