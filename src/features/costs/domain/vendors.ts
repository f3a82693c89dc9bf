import type { Vendor } from '../../../shared/api/records';

export const NO_VENDOR_NAME = 'No vendor';

export function sortVendors(vendors: readonly Vendor[]): Vendor[] {
  return [...vendors].sort((a, b) => a.name.localeCompare(b.name));
}

/** Keeps digits and "+" only, so that no other dial code reaches the phone app. */
export function getCallUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}
