import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../shared/ui/Text';

const COLORS = {
  plain: { label: 'mutedForeground', text: 'foreground' },
  hero: { label: 'primaryForeground', text: 'primaryForeground' },
} as const;

interface Figure {
  label: string;
  text: string;
}

interface LeadingFigureProps extends Figure {
  aside?: Figure;
  /** `hero` suits a hero `Card`. */
  tone?: keyof typeof COLORS;
}

/** A summary card's main figure, with a smaller one beside it or, without room, below it. */
export function LeadingFigure({
  label,
  text,
  aside,
  tone = 'plain',
}: LeadingFigureProps): ReactElement {
  const colors = COLORS[tone];
  return (
    <View className="flex-row flex-wrap items-end gap-x-3 gap-y-1">
      <View accessible className="max-w-full">
        <Text variant="overline" color={colors.label}>
          {label}
        </Text>
        <Text
          variant="title"
          color={colors.text}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </Text>
      </View>
      {aside ? (
        <View accessible className="ml-auto items-end pb-0.5">
          <Text variant="footnote" color={colors.label}>
            {aside.label}
          </Text>
          <Text weight="semibold" color={colors.text} isTabular>
            {aside.text}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
