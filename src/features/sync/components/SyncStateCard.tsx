import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SyncStateIcon } from './SyncStateIcon';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { useToday } from '../../../shared/hooks/useToday';
import { Card } from '../../../shared/ui/Card';
import { StatusStrip } from '../../../shared/ui/StatusStrip';
import { Text } from '../../../shared/ui/Text';
import {
  describeLastSync,
  describeSyncState,
} from '../domain/describeSyncState';

export function SyncStateCard(): ReactElement {
  const status = useSyncStatus();
  const today = useToday();
  const { state, title, message } = describeSyncState(status);
  return (
    <Card variant="flush">
      <View aria-live="polite" className="flex-row items-center gap-4 p-4">
        <SyncStateIcon state={state} size="large" />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="footnote" color="mutedForeground">
            {message}
          </Text>
        </View>
      </View>
      <StatusStrip
        icon={Clock}
        label={describeLastSync(status.lastSyncedAt, today)}
      />
    </Card>
  );
}
