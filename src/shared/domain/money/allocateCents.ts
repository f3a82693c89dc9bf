/**
 * Splits `totalCents` in proportion to non-negative integer `weights`, so that
 * the shares add up exactly (largest remainder method; a tie goes to the lower
 * index). Weights that are all 0 split evenly. A negative total gives the
 * negated shares of its magnitude, so a full refund cancels its payment.
 */
export function allocateCents(
  totalCents: number,
  weights: readonly number[],
): number[] {
  if (weights.length === 0) {
    throw new RangeError(
      `Cannot allocate totalCents=${totalCents}: weights is empty`,
    );
  }
  if (totalCents < 0) {
    return allocateCents(-totalCents, weights).map(share => 0 - share);
  }
  if (weights.every(weight => weight === 0)) {
    return allocateCents(
      totalCents,
      weights.map(() => 1),
    );
  }

  // The product of two amounts in cents can exceed Number.MAX_SAFE_INTEGER.
  const weightSum = weights.reduce((sum, weight) => sum + BigInt(weight), 0n);
  const shares = weights.map(weight => {
    const product = BigInt(totalCents) * BigInt(weight);
    return {
      cents: Number(product / weightSum),
      remainder: Number(product % weightSum),
    };
  });

  const leftoverCents = shares.reduce(
    (rest, share) => rest - share.cents,
    totalCents,
  );
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const share of byRemainder.slice(0, leftoverCents)) {
    share.cents += 1;
  }
  return shares.map(share => share.cents);
}
