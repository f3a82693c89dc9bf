import { replaceEqualDeep } from '@tanstack/react-query';

/** Compares two JSON values. Key order is ignored. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}
