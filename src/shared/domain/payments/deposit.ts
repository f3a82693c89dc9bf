/** CaseTrust's cap on the initial deposit of an accredited renovation business. */
export const MAX_DEPOSIT_PERCENT = 20;

export interface DepositStage {
  cents: number;
  date: string;
  taskId: string | null;
}

/**
 * Returns the deposit as a percentage of `totalCents`, rounded up, if it exceeds
 * the cap. The deposit is every stage that depends on no task and falls due by
 * the start of work, or by the first payment of a contract signed after it.
 */
export function findExcessiveDepositPercent(
  stages: readonly DepositStage[],
  totalCents: number,
  startDate: string,
): number | null {
  const [firstDate = startDate] = stages.map(stage => stage.date).sort();
  const depositCents = stages
    .filter(
      ({ taskId, date }) =>
        taskId === null && (date <= startDate || date === firstDate),
    )
    .reduce((total, stage) => total + stage.cents, 0);
  const percent =
    totalCents > 0 ? Math.ceil((depositCents * 100) / totalCents) : 0;
  return percent > MAX_DEPOSIT_PERCENT ? percent : null;
}
