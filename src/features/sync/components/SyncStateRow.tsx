import type { ReactElement } from 'react';

import { SyncStateIcon } from './SyncStateIcon';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { describeSyncStatus } from '../../../shared/ui/describeSyncStatus';
import { ListRow } from '../../../shared/ui/ListRow';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { describeSyncState } from '../domain/describeSyncState';

/** Summarises the Sync screen, and opens it. */
export function SyncStateRow(): ReactElement {
  const navigation = useRootNavigation();
  const status = useSyncStatus();
  const { state, title } = describeSyncState(status);
  return (
    <ListRow
      leading={<SyncStateIcon state={state} />}
      title="Sync"
      subtitle={describeSyncStatus(status) ?? title}
      hasChevron
      onPress={() => navigation.navigate('SyncIssues')}
    />
  );
}
