import type { ColorToken } from './colors';

/** The meaning of a tinted surface, such as a badge or a banner. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'destructive';

export const TONES = {
  neutral: { surface: 'bg-muted', content: 'mutedForeground' },
  accent: { surface: 'bg-accent', content: 'accentForeground' },
  success: { surface: 'bg-success-tint', content: 'success' },
  warning: { surface: 'bg-warning-tint', content: 'warning' },
  destructive: { surface: 'bg-destructive-tint', content: 'destructive' },
} as const satisfies Record<Tone, { surface: string; content: ColorToken }>;
