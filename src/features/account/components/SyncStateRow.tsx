import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { describeSyncStatus } from '../../../shared/ui/describeSyncStatus';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { useUnsyncedWork } from '../hooks/useUnsyncedWork';

function selectSummary(problem: string | null, unsyncedWork: string | null) {
  if (problem) {
    return { icon: CloudAlert, tone: 'warning', text: problem } as const;
  }
  if (unsyncedWork) {
    return {
      icon: CloudUpload,
      tone: 'accent',
      text: `${unsyncedWork} waiting`,
    } as const;
  }
  return {
    icon: CloudCheck,
    tone: 'success',
    text: 'Everything is saved to your account',
  } as const;
}

export function SyncStateRow(): ReactElement {
  const navigation = useRootNavigation();
  const problem = describeSyncStatus(useSyncStatus());
  const { icon, tone, text } = selectSummary(problem, useUnsyncedWork());
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title="Sync"
      subtitle={text}
      hasChevron
      onPress={() => navigation.navigate('SyncIssues')}
    />
  );
}
