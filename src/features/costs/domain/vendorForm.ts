import { z } from 'zod';

import type { Vendor } from '../../../shared/api/records';
import {
  createNameRule,
  createTextRule,
} from '../../../shared/ui/form/fieldRules';

const PHONE_PATTERN = /^\+?[\d\s().-]+$/;
const MIN_PHONE_DIGITS = 7;
const MAX_PHONE_DIGITS = 15;

function isPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return (
    PHONE_PATTERN.test(text) &&
    digitCount >= MIN_PHONE_DIGITS &&
    digitCount <= MAX_PHONE_DIGITS
  );
}

export const VENDOR_SCHEMA = z.object({
  name: createNameRule("Enter the vendor's name"),
  trade: createTextRule(),
  phone: createTextRule().refine(
    text => text === '' || isPhoneNumber(text),
    'Enter a phone number, like 9123 4567',
  ),
});

export type VendorFormValues = z.input<typeof VENDOR_SCHEMA>;

export function getVendorFormValues(vendor?: Vendor): VendorFormValues {
  return {
    name: vendor?.name ?? '',
    trade: vendor?.trade ?? '',
    phone: vendor?.phone ?? '',
  };
}
