import { z } from 'zod';

const FORMAT_VERSION = 1;

const projectSummarySchema = z.object({
  estimateTotalCents: z.number(),
  percentComplete: z.number(),
  status: z.enum(['planning', 'in_progress', 'completed']),
  handoverDate: z.string(),
  /** Absent from a summary that an earlier release stored. */
  isHandedOver: z.boolean().optional(),
  coverPhoto: z.object({ id: z.string(), thumbnailUrl: z.string() }).nullable(),
});

const projectEntrySchema = z.object({
  slotCount: z.number(),
  /** Record counts by queue state, so that an unopened project need not be loaded to know them. */
  counts: z.object({
    synced: z.number(),
    edited: z.number(),
    derived: z.number(),
    rejected: z.number(),
  }),
  summary: projectSummarySchema.nullable(),
  /** The ETag of the catalogue that `summary` used. Null once its records have changed. */
  summaryEtag: z.string().nullable(),
});

const syncStateSchema = z.object({
  cursor: z.number(),
  epoch: z.string().nullable(),
  /** Server time minus device time, in milliseconds. */
  clockOffset: z.number(),
  /** The app version that pulled the records up to `cursor`. */
  appVersion: z.string().nullable(),
  /** Device time of the last complete pull. */
  lastSyncedAt: z.number().nullable(),
});

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  syncState: syncStateSchema,
  projects: z.record(z.string(), projectEntrySchema),
});

export type ProjectSummary = z.infer<typeof projectSummarySchema>;
export type ProjectEntry = z.infer<typeof projectEntrySchema>;
export type SyncState = z.infer<typeof syncStateSchema>;
/** The root of a user's store. Every write includes it. */
export type Manifest = z.infer<typeof manifestSchema>;

/** Reserved for the project's own record, which a pull can deliver after its children. */
export const PROJECT_SLOT = 0;

export const EMPTY_PROJECT_ENTRY: ProjectEntry = {
  slotCount: 1,
  counts: { synced: 0, edited: 0, derived: 0, rejected: 0 },
  summary: null,
  summaryEtag: null,
};

const EMPTY_MANIFEST: Manifest = {
  formatVersion: FORMAT_VERSION,
  syncState: {
    cursor: 0,
    epoch: null,
    clockOffset: 0,
    appVersion: null,
    lastSyncedAt: null,
  },
  projects: {},
};

/** Throws for another format version, so that its data is never overwritten. */
export function parseManifest(json: string | null): Manifest {
  return json === null
    ? EMPTY_MANIFEST
    : manifestSchema.parse(JSON.parse(json), { jitless: true });
}
