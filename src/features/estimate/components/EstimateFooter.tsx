import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ESTIMATE_RANGE_PERCENT } from '../../../shared/domain/estimate/calculateEstimate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { Text } from '../../../shared/ui/Text';

interface EstimateFooterProps {
  totalCents: number;
  onAddItem: () => void;
  onShowSources: () => void;
}

export function EstimateFooter({
  totalCents,
  onAddItem,
  onShowSources,
}: EstimateFooterProps): ReactElement {
  return (
    <View className="gap-3">
      <ListCard>
        <ListRow
          title="Total"
          subtitle="Our rates include GST"
          trailing={
            <Text variant="figure" isTabular>
              {formatMoney(totalCents)}
            </Text>
          }
        />
      </ListCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Plus} />}
          title="Add your own item"
          hasChevron
          onPress={onAddItem}
        />
        <ListRow
          leading={<IconTile icon={BookOpen} />}
          title="Where the rates come from"
          hasChevron
          onPress={onShowSources}
        />
      </ListCard>
      <Text variant="footnote" color="mutedForeground" className="px-1">
        The ±{ESTIMATE_RANGE_PERCENT}% range reflects typical market rates. A
        particular quote can fall outside it, so compare two or three.
      </Text>
    </View>
  );
}
