import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../shared/ui/Card';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import type { DefectStatus } from '../domain/defectStatus';

type Counts = Record<DefectStatus, number>;

function describeCounts({ open, fixed }: Counts) {
  if (open > 0) {
    return {
      title: `${open} to fix`,
      advice: 'Get defects fixed before your last payment.',
    };
  }
  if (fixed > 0) {
    return {
      title: `${fixed} to check`,
      advice: 'See each repair for yourself, then mark it as checked.',
    };
  }
  return { title: 'All clear', advice: 'You have checked every repair.' };
}

export function DefectSummary({ counts }: { counts: Counts }): ReactElement {
  const totalCount = counts.open + counts.fixed + counts.checked;
  const { title, advice } = describeCounts(counts);
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="figure" isTabular>
          {title}
        </Text>
        <Text variant="footnote" color="mutedForeground">
          {`${counts.checked} of ${totalCount} checked`}
        </Text>
      </View>
      <ProgressBar
        fraction={counts.checked / totalCount}
        color="success"
        secondary={{
          fraction: (counts.checked + counts.fixed) / totalCount,
          color: 'primarySoft',
        }}
      />
      <Text variant="footnote" color="mutedForeground">
        {advice}
      </Text>
    </Card>
  );
}
