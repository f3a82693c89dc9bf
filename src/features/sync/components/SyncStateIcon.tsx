import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { IconTile, type IconTileProps } from '../../../shared/ui/IconTile';
import type { SyncState } from '../domain/describeSyncState';

const TILES: Record<SyncState, IconTileProps> = {
  offline: { icon: CloudOff, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'warning' },
  syncing: { icon: CloudUpload, tone: 'accent' },
  rejected: { icon: CloudAlert, tone: 'warning' },
  synced: { icon: CloudCheck, tone: 'success' },
};

interface SyncStateIconProps extends Pick<IconTileProps, 'size'> {
  state: SyncState;
}

export function SyncStateIcon({
  state,
  size,
}: SyncStateIconProps): ReactElement {
  return <IconTile size={size} {...TILES[state]} />;
}
