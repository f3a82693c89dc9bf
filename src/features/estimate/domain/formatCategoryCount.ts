import { formatCount } from '../../../shared/domain/formatCount';

export function formatCategoryCount(count: number): string {
  return formatCount(count, 'category', 'categories');
}
