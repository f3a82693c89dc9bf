import { z } from 'zod';

export const INVALID_EMAIL_MESSAGE =
  'Enter an e-mail address like you@example.com';

/** Looser than the server's check, which also accepts addresses in other scripts. */
export const EMAIL_SCHEMA = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your e-mail address')
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE),
});
