import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

/** The border of an input box. */
export function getBoxClassName(
  error: string | undefined,
  isFocused = false,
): string {
  const restingBorder = isFocused ? 'border-primary-text' : 'border-border';
  return joinClasses(
    'min-h-[50px] flex-row items-center rounded-control border bg-card',
    error ? 'border-destructive' : restingBorder,
  );
}

export function FieldError({ error }: { error: string }): ReactElement {
  useAnnouncement(error);
  return (
    <Text role="alert" variant="footnote" color="destructive">
      {error}
    </Text>
  );
}

/** Puts a label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={joinClasses('gap-1.5', className)}>
      {isLabelHidden ? null : <Text variant="label">{label}</Text>}
      {children}
      {error ? <FieldError error={error} /> : null}
      {hint && !error ? (
        <Text variant="footnote" color="mutedForeground">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
