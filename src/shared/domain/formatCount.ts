import { groupThousands } from './money/formatMoney';

/** "1 item", "1,200 items". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${groupThousands(String(count))} ${count === 1 ? singular : plural}`;
}
