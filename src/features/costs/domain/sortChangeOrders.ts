import type { ChangeOrder } from '../../../shared/api/records';

const STATUS_RANKS: Record<ChangeOrder['status'], number> = {
  proposed: 0,
  approved: 1,
  rejected: 2,
};

/** Orders those that await a decision first, and the newest first within a status. */
export function sortChangeOrders(
  orders: readonly ChangeOrder[],
): ChangeOrder[] {
  return [...orders].sort(
    (a, b) =>
      STATUS_RANKS[a.status] - STATUS_RANKS[b.status] ||
      Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}
