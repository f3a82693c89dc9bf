import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../shared/ui/Text';

interface Figure {
  label: string;
  text: string;
}

/** A summary card's main figure, with a smaller one beside it or, without room, below it. */
export function LeadingFigure({
  label,
  text,
  aside,
}: Figure & { aside?: Figure }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-1">
      <View accessible className="max-w-full">
        <Text variant="overline" color="mutedForeground">
          {label}
        </Text>
        <Text variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {text}
        </Text>
      </View>
      {aside ? (
        <View accessible className="grow items-end pb-0.5">
          <Text variant="footnote" color="mutedForeground">
            {aside.label}
          </Text>
          <Text weight="semibold" isTabular>
            {aside.text}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
