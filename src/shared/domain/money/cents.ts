export const CENTS_PER_DOLLAR = 100;

/** The largest amount that a record may hold: $10,000,000. */
export const MAX_AMOUNT_CENTS = 10_000_000 * CENTS_PER_DOLLAR;

/** Converts a record's amount, which has at most two decimals, to integer cents. */
export function toCents(amountSgd: number): number {
  return Math.round(amountSgd * CENTS_PER_DOLLAR);
}

/** Converts integer cents to the amount that records and the API hold. */
export function toSgd(cents: number): number {
  return cents / CENTS_PER_DOLLAR;
}

export function sumCents(amounts: readonly number[]): number {
  return amounts.reduce((total, cents) => total + cents, 0);
}
