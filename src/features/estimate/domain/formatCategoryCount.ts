export function formatCategoryCount(count: number): string {
  return count === 1 ? '1 category' : `${count} categories`;
}
