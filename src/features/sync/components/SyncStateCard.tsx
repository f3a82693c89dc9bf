import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { useToday } from '../../../shared/hooks/useToday';
import { Card } from '../../../shared/ui/Card';
import { IconTile } from '../../../shared/ui/IconTile';
import { StatusStrip } from '../../../shared/ui/StatusStrip';
import { Text } from '../../../shared/ui/Text';
import {
  describeLastSync,
  describeSyncState,
} from '../domain/describeSyncState';

const TILES = {
  offline: { icon: CloudOff, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'warning' },
  syncing: { icon: CloudUpload, tone: 'accent' },
  rejected: { icon: CloudAlert, tone: 'warning' },
  synced: { icon: CloudCheck, tone: 'success' },
} as const;

export function SyncStateCard(): ReactElement {
  const status = useSyncStatus();
  const today = useToday();
  const { state, title, message } = describeSyncState(status);
  return (
    <Card variant="flush">
      <View aria-live="polite" className="flex-row items-center gap-4 p-4">
        <IconTile size="large" {...TILES[state]} />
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
