import type { ReactElement } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';

import { formatMoney } from '../../../shared/domain/money/formatMoney';
import {
  calculateQuoteTotal,
  GST_PERCENT,
} from '../../../shared/domain/totals/calculateQuoteTotal';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { FieldError } from '../../../shared/ui/FieldFrame';
import { AmountField } from '../../../shared/ui/form/AmountField';
import { DateField } from '../../../shared/ui/form/DateField';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { SegmentedField } from '../../../shared/ui/form/SegmentedField';
import { SwitchField } from '../../../shared/ui/form/SwitchField';
import { TextField } from '../../../shared/ui/form/TextField';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import { ListCard } from '../../../shared/ui/ListCard';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { VendorField } from '../../costs';
import { AmountLine } from '../components/AmountLine';
import { CoveredLinesField } from '../components/CoveredLinesField';
import { MissingQuoteScreen } from '../components/MissingQuoteScreen';
import { QuoteWorkFields } from '../components/QuoteWorkFields';
import {
  getQuoteFormValues,
  hasLumpSumField,
  type QuoteFormOutput,
  type QuoteFormValues,
} from '../domain/quoteFormValues';
import { createQuoteSchema, parsePrices } from '../domain/quoteSchema';
import { planQuoteUpdate } from '../domain/stageEdits';
import { useQuote } from '../hooks/useQuotes';
import { useStageContext, useStages } from '../hooks/useStages';

const PRICING_OPTIONS = [
  { value: 'itemised', label: 'By category' },
  { value: 'lumpSum', label: 'Lump sum' },
];

const GST_OPTIONS = [
  { value: 'included', label: 'In the price' },
  { value: 'added', label: `Add ${GST_PERCENT}%` },
  { value: 'none', label: 'No GST' },
];

interface ControlProps {
  control: Control<QuoteFormValues, unknown, QuoteFormOutput>;
}

function LumpSumField({ control }: ControlProps): ReactElement | null {
  const values = useWatch({ control }) as QuoteFormValues;
  if (!hasLumpSumField(values)) {
    return null;
  }
  const label =
    values.pricing === 'lumpSum'
      ? 'Quoted price'
      : 'Lump sum for included work (optional)';
  return <AmountField control={control} name="lumpSum" label={label} />;
}

function QuoteTotal({ control }: ControlProps): ReactElement {
  const { totalCents } = calculateQuoteTotal(
    parsePrices(useWatch({ control }) as QuoteFormValues),
  );
  const { errors, submitCount } = useFormState({ control });
  // The form is long, so a field with an error may be out of view.
  const error =
    errors.pricing?.message ??
    (submitCount > 0 &&
      Object.keys(errors).length > 0 &&
      'Check the fields marked in red');
  return (
    <>
      {error ? <FieldError error={error} /> : null}
      <AmountLine label="Total" value={formatMoney(totalCents)} isEmphasised />
    </>
  );
}

export function QuoteFormScreen({
  route,
}: RootScreenProps<'QuoteForm'>): ReactElement {
  const { projectId, quoteId } = route.params;
  const writer = useRecordWriter();
  const estimate = useEstimate(projectId);
  const quote = useQuote(projectId, quoteId);
  const stages = useStages(projectId, quoteId);
  const stageContext = useStageContext(projectId);
  const form = useScreenForm({
    schema: createQuoteSchema(estimate),
    defaultValues: getQuoteFormValues(quote, estimate, stageContext.today),
    onSave: (values, changes) =>
      quote
        ? writer.write(
            projectId,
            planQuoteUpdate(quote, changes, stages, stageContext),
          )
        : writer.create('quote', projectId, values),
  });
  const { control } = form;
  if (quoteId && !quote) {
    return <MissingQuoteScreen />;
  }

  return (
    <Screen
      title={quote ? 'Edit quote' : 'New quote'}
      subtitle={
        quote?.status === 'accepted'
          ? 'A new price changes only unpaid stages'
          : undefined
      }
      footer={
        <>
          <QuoteTotal control={control} />
          <SaveButton form={form} />
        </>
      }
    >
      <ScreenScroll spacing="form">
        <VendorField projectId={projectId} control={control} name="vendorId" />
        <ListCard>
          <SwitchField
            control={control}
            name="isMainContract"
            title="Main contract"
            subtitle="One firm runs the renovation"
          />
        </ListCard>
        <SegmentedField
          control={control}
          name="pricing"
          label="Priced"
          options={PRICING_OPTIONS}
        />
        <QuoteWorkFields projectId={projectId} form={form} />
        <CoveredLinesField projectId={projectId} control={control} />
        <LumpSumField control={control} />
        <AmountField control={control} name="discount" label="Discount" />
        <SegmentedField
          control={control}
          name="gst"
          label="GST"
          options={GST_OPTIONS}
        />
        <DateField control={control} name="date" label="Quote date" />
        <TextField control={control} name="note" label="Note" multiline />
      </ScreenScroll>
    </Screen>
  );
}
