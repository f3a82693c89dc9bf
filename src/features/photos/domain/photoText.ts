import type { PhotoItem, UploadFailure } from './photoItem';
import { describeLimit } from '../../../shared/application/store/recordLimits';

export const KIND_LABELS: Record<PhotoItem['kind'], string> = {
  inspiration: 'Inspiration',
  progress: 'Progress',
  receipt: 'Receipt',
  defect: 'Defect',
};

export const KIND_OPTIONS = (['inspiration', 'progress'] as const).map(
  value => ({ value, label: KIND_LABELS[value] }),
);

export const SOURCE_OPTIONS = [
  { value: 'own', label: 'Mine' },
  { value: 'contractor', label: 'Contractor' },
] as const;

export const FAILURE_MESSAGES: Record<UploadFailure, string> = {
  transfer: 'It is safe on this phone. Check your connection and retry.',
  limit: describeLimit('photo'),
  refused: "This file couldn't be accepted. Delete it and add it again.",
  rejectedReference:
    'It is safe on this phone. Sort out the change that needs attention under Account, Sync, then retry.',
  missingFile:
    'The file is no longer on this phone. Delete it and add it again.',
};

/** The spoken equivalent of a photo. */
export function describePhoto({ kind, source, caption }: PhotoItem): string {
  const origin = source === 'contractor' ? ' from contractor' : '';
  const description = `${KIND_LABELS[kind]} photo${origin}`;
  return caption ? `${description}: ${caption}` : description;
}
