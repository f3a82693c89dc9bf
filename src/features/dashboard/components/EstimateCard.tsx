import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Text } from '../../../shared/ui/Text';

export function EstimateCard({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useRootNavigation();
  const { totalCents, lowCents, highCents } = useEstimate(projectId);
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() =>
        navigation.navigate('Project', { projectId, screen: 'Estimate' })
      }
    >
      <View className="flex-1">
        <Text variant="overline" color="mutedForeground">
          Your estimate
        </Text>
        <Text variant="figure" isTabular>
          {formatMoney(totalCents)}
        </Text>
        <Text variant="footnote" color="mutedForeground">
          Typically {formatMoney(lowCents)} to {formatMoney(highCents)}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="mutedForeground" size={18} />
    </Card>
  );
}
