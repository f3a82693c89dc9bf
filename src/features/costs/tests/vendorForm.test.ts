import { VENDOR_SCHEMA } from '../domain/vendorForm';

const isAccepted = (phone: string) =>
  VENDOR_SCHEMA.safeParse({ name: 'Flowright', trade: '', phone }).success;

test.each(['', '91234567', '+65 9123-4567', '(65) 6555 0134'])(
  'accepts the phone number "%s"',
  phone => {
    expect(isAccepted(phone)).toBe(true);
  },
);

test.each(['123', 'call me', '*21*91234567#'])(
  'refuses the phone number "%s"',
  phone => {
    expect(isAccepted(phone)).toBe(false);
  },
);
