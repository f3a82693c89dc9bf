import { z } from 'zod';

import type { ChangeOrder } from '../../../shared/api/records';
import { toCents } from '../../../shared/domain/money/cents';
import { formatAmountInput } from '../../../shared/domain/money/formatMoney';
import {
  allowBlank,
  createAmountRule,
  createNameRule,
  createNumberRule,
  NOTE_RULE,
} from '../../../shared/ui/form/fieldRules';

export const MAX_DAYS_ADDED = 365;

const SIGN_PREFIX = /^\s*([-+\u2212])\s*/;

/** The iOS decimal pad has no minus key, so `direction` carries the sign. */
const DELTA_FIELDS = z.object({
  direction: z.enum(['adds', 'saves']),
  cost: allowBlank(createAmountRule({ shouldAllowZero: true })),
  days: allowBlank(createNumberRule({ min: 0, max: MAX_DAYS_ADDED })),
});

export type ChangeDeltas = Pick<ChangeOrder, 'costDelta' | 'daysDelta'>;

function toDeltas({
  direction,
  cost,
  days,
}: z.output<typeof DELTA_FIELDS>): ChangeDeltas {
  return {
    costDelta: cost && direction === 'saves' ? -cost : (cost ?? 0),
    daysDelta: days ?? 0,
  };
}

export const CHANGE_ORDER_SCHEMA = DELTA_FIELDS.extend({
  title: createNameRule('Give the change a title'),
  reason: NOTE_RULE,
})
  .refine(({ cost, days }) => Boolean(cost || days), {
    path: ['cost'],
    error: 'Enter a cost difference or days added',
  })
  .transform(({ title, reason, ...deltaFields }) => ({
    title,
    reason,
    ...toDeltas(deltaFields),
  }));

export type ChangeOrderFormValues = z.input<typeof CHANGE_ORDER_SCHEMA>;
export type ChangeOrderFormOutput = z.output<typeof CHANGE_ORDER_SCHEMA>;

/** Splits a leading sign from a typed or pasted cost. `direction` is undefined without one. */
export function splitCostSign(text: string): {
  direction?: ChangeOrderFormValues['direction'];
  cost: string;
} {
  const match = SIGN_PREFIX.exec(text);
  if (!match) {
    return { cost: text };
  }
  const [prefix, sign] = match;
  return {
    direction: sign === '+' ? 'adds' : 'saves',
    cost: text.slice(prefix.length),
  };
}

/** Returns null while the cost or the days are invalid. The other fields may be incomplete. */
export function parseDeltas(
  values: Partial<ChangeOrderFormValues>,
): ChangeDeltas | null {
  const { data } = DELTA_FIELDS.safeParse(values);
  return data ? toDeltas(data) : null;
}

export function getChangeOrderFormValues(
  order?: ChangeOrder,
): ChangeOrderFormValues {
  const cents = toCents(order?.costDelta ?? 0);
  return {
    title: order?.title ?? '',
    direction: cents < 0 ? 'saves' : 'adds',
    cost: cents === 0 ? '' : formatAmountInput(Math.abs(cents)),
    days: String(order?.daysDelta ?? 0),
    reason: order?.reason ?? '',
  };
}
