/** "32%" of `totalCents`. A share that would round to 0 reads "<1%". */
export function formatShare(cents: number, totalCents: number): string {
  if (cents === 0) {
    return '0%';
  }
  const percent = Math.round((cents / totalCents) * 100);
  return percent === 0 ? '<1%' : `${percent}%`;
}
