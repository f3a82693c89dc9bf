import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../shared/ui/Text';
import type { ChartModel } from '../domain/chartModel';

export function ChartLegend({ model }: { model: ChartModel }): ReactElement {
  const { rows, nonWorkingSpans } = model;
  const entries = [
    {
      label: 'Critical path',
      swatch: 'h-2.5 w-2.5 rounded-[3px] bg-destructive',
      isShown: rows.some(row => row.task.critical),
    },
    {
      label: 'Has spare days',
      swatch: 'h-2.5 w-2.5 rounded-[3px] bg-primary-text',
      isShown: rows.some(row => !row.task.critical),
    },
    {
      label: 'Milestone',
      swatch: 'mx-px h-2 w-2 rotate-45 bg-foreground',
      isShown: rows.some(row => row.task.isMilestone),
    },
    {
      label: 'Overrun',
      swatch: 'h-1.5 w-3 rounded-full bg-chart-yellow',
      isShown: rows.some(row => row.overrunEndDay > row.endDay),
    },
    {
      label: 'Change orders',
      swatch:
        'h-2.5 w-3 rounded-[3px] border border-dashed border-warning bg-warning-tint',
      isShown: rows.some(row => row.lag),
    },
    {
      label: 'No work',
      swatch: 'h-3 w-2 bg-control/40',
      isShown: nonWorkingSpans.length > 0,
    },
  ];
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-0.5 border-t border-border bg-card px-4 py-2">
      {entries
        .filter(entry => entry.isShown)
        .map(({ label, swatch }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className={swatch} />
            <Text
              variant="caption"
              color="mutedForeground"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </View>
        ))}
    </View>
  );
}
