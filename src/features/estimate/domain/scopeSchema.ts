import { z } from 'zod';

import { TIERS } from '../../../shared/domain/estimate/tiers';

export const SCOPE_SCHEMA = z.object({
  tier: z.enum(TIERS),
  categoryIds: z
    .array(z.string())
    .min(1, 'Choose at least one category of work'),
});

export type Scope = z.infer<typeof SCOPE_SCHEMA>;
