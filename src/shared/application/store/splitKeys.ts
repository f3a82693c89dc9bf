/** SQLite binds at most 999 variables in one statement before Android 12, and a key takes one. */
const MAX_KEY_COUNT = 900;

/** Splits `keys` into batches that one `getMany` or `removeMany` can take. */
export function splitKeys(keys: string[]): string[][] {
  const length = Math.ceil(keys.length / MAX_KEY_COUNT);
  return Array.from({ length }, (_, index) =>
    keys.slice(index * MAX_KEY_COUNT, (index + 1) * MAX_KEY_COUNT),
  );
}
