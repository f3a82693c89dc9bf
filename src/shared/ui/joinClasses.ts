/**
 * Joins class names, skipping absent ones. NativeWind ignores their order, so
 * no two of them may set the same property.
 */
export function joinClasses(
  ...classNames: (string | false | undefined)[]
): string {
  return classNames.filter(Boolean).join(' ');
}
