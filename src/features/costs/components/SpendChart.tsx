import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { LimitMarker, MARKER_CLASS_NAME } from './LimitMarker';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { Icon } from '../../../shared/ui/Icon';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';

const COLLAPSED_ROW_COUNT = 3;

export interface SpendBar {
  key: string;
  name: string;
  cents: number;
  estimateCents: number | null;
  onPress: () => void;
}

const formatDollars = (cents: number) =>
  formatMoney(cents, { decimals: 'never' });

function SpendRow({
  bar,
  scaleCents,
}: {
  bar: SpendBar;
  scaleCents: number;
}): ReactElement {
  const { name, cents, estimateCents, onPress } = bar;
  const isAboveEstimate = estimateCents !== null && cents > estimateCents;
  const estimateText =
    estimateCents === null ? null : formatDollars(estimateCents);
  const comparison = estimateText
    ? ` ${isAboveEstimate ? 'against' : 'of'} ${estimateText} estimated`
    : '';
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${formatDollars(cents)}${comparison}`}
      onPress={onPress}
      className="min-h-11 justify-center gap-1.5 py-1 active:opacity-60"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" numberOfLines={1} className="max-w-full">
          {name}
        </Text>
        <View className="flex-row items-center gap-1">
          {isAboveEstimate ? (
            <Icon icon={ArrowUp} color="warning" size={13} strokeWidth={2.5} />
          ) : null}
          <Text
            variant="label"
            color={isAboveEstimate ? 'warning' : 'foreground'}
            isTabular
          >
            {formatDollars(cents)}
          </Text>
          {estimateText ? (
            <Text variant="footnote" color="mutedForeground" isTabular>
              / {estimateText}
            </Text>
          ) : null}
        </View>
      </View>
      <LimitMarker fraction={estimateCents ? estimateCents / scaleCents : null}>
        <ProgressBar
          size="thin"
          fraction={Math.min(cents, estimateCents ?? cents) / scaleCents}
          secondary={
            isAboveEstimate
              ? { fraction: cents / scaleCents, color: 'warning' }
              : undefined
          }
        />
      </LimitMarker>
    </Pressable>
  );
}

/** Horizontal bars on one scale. A tick marks a bar's estimate, and the excess is amber. */
export function SpendChart({ bars }: { bars: SpendBar[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_ROW_COUNT);
  const scaleCents = Math.max(
    ...visibleBars.flatMap(bar => [bar.cents, bar.estimateCents ?? 0]),
    1,
  );
  return (
    <View className="-mb-2 -mt-1">
      {visibleBars.map(bar => (
        <SpendRow key={bar.key} bar={bar} scaleCents={scaleCents} />
      ))}
      <View className="flex-row items-center gap-1.5">
        {visibleBars.some(bar => bar.estimateCents) ? (
          <>
            <View className={`h-3 ${MARKER_CLASS_NAME}`} />
            <Text variant="footnote" color="mutedForeground" className="py-2">
              Estimate
            </Text>
          </>
        ) : null}
        {bars.length > COLLAPSED_ROW_COUNT ? (
          <Pressable
            role="button"
            onPress={() => setIsExpanded(!isExpanded)}
            className="-mb-2.5 -mr-4 ml-auto min-h-11 px-4 pt-2 active:opacity-60"
          >
            <Text variant="label" color="primaryText">
              {isExpanded ? 'Show fewer' : `Show all ${bars.length}`}
            </Text>
          </Pressable>
        ) : null}
      </View>
    </View>
  );
}
