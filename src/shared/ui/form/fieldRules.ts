import { z } from 'zod';

import { isCalendarDate } from '../../domain/calendar/calendarDate';
import { toSgd } from '../../domain/money/cents';
import { groupThousands } from '../../domain/money/formatMoney';
import { parseAmount } from '../../domain/money/parseAmount';

// By default, zod compiles each object schema with `new Function`, which Hermes does not fully support.
z.config({ jitless: true });

// Each rule parses the text of an input into the value that a record stores.

const MAX_NAME_LENGTH = 120;
const MAX_NOTE_LENGTH = 2000;
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';
const DECIMAL_PATTERN = /^(\d+|[1-9]\d{0,2}(,\d{3})+)?(\.\d*)?$/;

const formatNumber = (value: number) => groupThousands(String(value));

/** Trimmed text. Its length is counted in code points, as on the server. */
export function createTextRule(
  maxLength: number = MAX_NAME_LENGTH,
): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => Array.from(text).length <= maxLength,
      `Use at most ${formatNumber(maxLength)} characters`,
    );
}

export function createNameRule(
  emptyMessage: string,
  maxLength?: number,
): z.ZodString {
  return createTextRule(maxLength).min(1, emptyMessage);
}

export const NOTE_RULE = createTextRule(MAX_NOTE_LENGTH);

export const DATE_RULE = z
  .string()
  .refine(isCalendarDate, { error: 'Choose a date', abort: true })
  .refine(
    date => date >= MIN_DATE && date <= MAX_DATE,
    'Choose a date from 1900 to 2199',
  );

/** The value of a select whose `''` option means none. */
export const OPTIONAL_ID_RULE = z.string().transform(id => id || null);

/** Parses to SGD. */
export function createAmountRule(options?: {
  shouldAllowZero?: boolean;
}): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const amount = parseAmount(text, options);
    if ('error' in amount) {
      context.addIssue(amount.error);
      return z.NEVER;
    }
    return toSgd(amount.cents);
  });
}

interface NumberLimits {
  min: number;
  max: number;
  decimalPlaces?: number;
  /** Replaces the message for a missing, malformed or out-of-range number. */
  message?: string;
}

export function createNumberRule({
  min,
  max,
  decimalPlaces = 0,
  message,
}: NumberLimits): z.ZodType<number, string> {
  const noun = decimalPlaces === 0 ? 'a whole number' : 'a number';
  const rangeMessage =
    message ??
    `Enter ${noun} from ${formatNumber(min)} to ${formatNumber(max)}`;
  return z
    .string()
    .trim()
    .refine(text => /\d/.test(text) && DECIMAL_PATTERN.test(text), {
      error: rangeMessage,
      abort: true,
    })
    .refine(
      text => (text.split('.')[1] ?? '').length <= decimalPlaces,
      decimalPlaces === 0
        ? rangeMessage
        : `Use at most ${decimalPlaces} decimal ${decimalPlaces === 1 ? 'place' : 'places'}`,
    )
    .transform(text => Number(text.replaceAll(',', '')))
    .refine(value => value >= min && value <= max, rangeMessage);
}

/** Parses blank text to null, and other text by `rule`. */
export function allowBlank<Output>(
  rule: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(rule.nullable());
}
