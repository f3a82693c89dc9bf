import { isDeepEqual } from '../isDeepEqual';
import { getFieldGroup } from './entityRules';

/**
 * Returns the fields of `final` that differ from `initial`, with the fields that share a rule with
 * them. Pass the values that the form opened with as `initial`, not the record's current values:
 * another device may have changed those in the meantime.
 */
export function diffFields<Values extends object>(
  initial: Partial<NoInfer<Values>>,
  final: Values,
): Partial<Values> {
  const hasChanged = (name: string) =>
    name in final &&
    !isDeepEqual(initial[name as keyof Values], final[name as keyof Values]);
  return Object.fromEntries(
    Object.entries(final).filter(([name]) =>
      getFieldGroup(name, final).some(hasChanged),
    ),
  ) as Partial<Values>;
}
