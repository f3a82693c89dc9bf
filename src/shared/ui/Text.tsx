import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import { joinClasses } from './joinClasses';

const WEIGHTS = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLORS = {
  foreground: 'text-foreground',
  mutedForeground: 'text-muted-foreground',
  primaryText: 'text-primary-text',
  primaryForeground: 'text-primary-foreground',
  accentForeground: 'text-accent-foreground',
  destructive: 'text-destructive',
  success: 'text-success',
  warning: 'text-warning',
};

const VARIANTS = {
  display: { className: 'text-display tracking-[-0.8px]', weight: 'bold' },
  title: { className: 'text-title tracking-[-0.6px]', weight: 'bold' },
  figure: { className: 'text-figure tracking-[-0.4px]', weight: 'bold' },
  heading: { className: 'text-heading', weight: 'semibold' },
  input: { className: 'text-input', weight: 'regular' },
  body: { className: 'text-body', weight: 'regular' },
  label: { className: 'text-footnote', weight: 'semibold' },
  footnote: { className: 'text-footnote', weight: 'regular' },
  caption: { className: 'text-caption', weight: 'regular' },
  overline: {
    className: 'text-caption uppercase tracking-[0.5px]',
    weight: 'semibold',
  },
} as const;

export type TextColor = keyof typeof COLORS;
export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: keyof typeof WEIGHTS;
  /** Gives digits equal widths, so that amounts align. */
  isTabular?: boolean;
  /** Layout only. Size, weight and colour have their own props. */
  className?: string;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  weight = VARIANTS[variant].weight,
  isTabular = false,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={joinClasses(
        VARIANTS[variant].className,
        WEIGHTS[weight],
        COLORS[color],
        className,
      )}
      style={isTabular ? [styles.tabular, style] : style}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
