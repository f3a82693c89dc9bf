import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import { getChartColor } from '../../../shared/ui/theme/colors';

const COLLAPSED_ROW_COUNT = 3;
const TICK_CLASS_NAME = 'h-3 w-0.5 rounded-full bg-foreground';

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
  index,
  scaleCents,
}: {
  bar: SpendBar;
  index: number;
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
      <View className="justify-center">
        <ProgressBar
          size="thin"
          fraction={cents / scaleCents}
          color={getChartColor(index)}
        />
        {estimateCents ? (
          <View
            className={`absolute -ml-px ${TICK_CLASS_NAME}`}
            style={{ left: `${(estimateCents / scaleCents) * 100}%` }}
          />
        ) : null}
      </View>
    </Pressable>
  );
}

/** Horizontal bars on one scale. A tick marks a bar's estimate. */
export function SpendChart({ bars }: { bars: SpendBar[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_ROW_COUNT);
  const scaleCents = Math.max(
    ...visibleBars.flatMap(bar => [bar.cents, bar.estimateCents ?? 0]),
    1,
  );
  return (
    <View className="-mb-2 -mt-1">
      {visibleBars.map((bar, index) => (
        <SpendRow
          key={bar.key}
          bar={bar}
          index={index}
          scaleCents={scaleCents}
        />
      ))}
      <View className="flex-row items-center justify-between">
        <View className="flex-row items-center gap-1.5">
          {visibleBars.some(bar => bar.estimateCents) ? (
            <>
              <View className={TICK_CLASS_NAME} />
              <Text variant="caption" color="mutedForeground" className="py-2">
                Estimate
              </Text>
            </>
          ) : null}
        </View>
        {bars.length > COLLAPSED_ROW_COUNT ? (
          <Button
            label={isExpanded ? 'Show fewer' : `Show all ${bars.length}`}
            variant="plain"
            size="small"
            className="-mb-1 -mr-3"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : null}
      </View>
    </View>
  );
}
