import { useWatch, type Control } from 'react-hook-form';

import {
  parseDeltas,
  type ChangeOrderFormOutput,
  type ChangeOrderFormValues,
} from '../domain/changeOrderForm';

/** The cost and days in the change order form, or null while either is invalid. */
export function useTypedDeltas(
  control: Control<ChangeOrderFormValues, unknown, ChangeOrderFormOutput>,
): ReturnType<typeof parseDeltas> {
  const [direction, cost, days] = useWatch({
    control,
    name: ['direction', 'cost', 'days'],
  });
  return parseDeltas({ direction, cost, days });
}
