import type { Defect } from '../../../shared/api/records';

export type DefectStatus = Defect['status'];

/** A defect's statuses, in the order that it passes through them. */
export const STATUSES = ['open', 'fixed', 'checked'] as const;

export const STATUS_LABELS: Record<DefectStatus, string> = {
  open: 'Open',
  fixed: 'Fixed',
  checked: 'Checked',
};

export function getNextStatus(status: DefectStatus): DefectStatus | undefined {
  return STATUSES[STATUSES.indexOf(status) + 1];
}

export function countByStatus(
  defects: readonly Defect[],
): Record<DefectStatus, number> {
  const counts = { open: 0, fixed: 0, checked: 0 };
  defects.forEach(({ status }) => (counts[status] += 1));
  return counts;
}
