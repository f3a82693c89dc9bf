import type { Quote } from '../../../shared/api/records';

export interface QuoteNames {
  getVendorName: (quote: Pick<Quote, 'vendorId'>) => string;
  getCategoryName: (categoryId: string) => string;
  /** "Flooring and Painting", or "Flooring, Painting and 3 more". */
  describeCategories: (categoryIds: readonly string[]) => string;
}
