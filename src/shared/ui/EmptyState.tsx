import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import {
  Illustration,
  type IllustrationName,
} from './illustrations/Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** `compact` suits a section below other content. */
  size?: 'regular' | 'compact';
  /** Further actions. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  size = 'regular',
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = size === 'compact';
  return (
    <View className="grow justify-center gap-2 px-4 py-6">
      <Illustration name={illustration} width={isCompact ? 124 : 184} />
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'figure'}
        className="mt-2 text-center"
      >
        {title}
      </Text>
      {message ? (
        <Text color="mutedForeground" className="text-center">
          {message}
        </Text>
      ) : null}
      {action ? (
        <Button
          className="mt-4"
          size={isCompact ? 'small' : undefined}
          {...action}
        />
      ) : null}
      {children}
    </View>
  );
}
