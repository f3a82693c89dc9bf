import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RenovationCardSkeleton } from './RenovationCardSkeleton';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { PasskeyOffer } from '../../auth';

/** An empty store means "no projects" only once the device has pulled the account's records. */
export function NoProjectsState({
  onCreate,
}: {
  onCreate: () => void;
}): ReactElement {
  const { lastSyncedAt, hasFailed, isOnline } = useSyncStatus();
  const refresh = usePullToRefresh();

  if (lastSyncedAt !== null) {
    return (
      <>
        <EmptyState
          illustration="homes"
          title="Start your first renovation"
          message="Tell us about your home and the work you have in mind. You get an estimate and a timeline straight away."
          action={{ label: 'New project', icon: Plus, onPress: onCreate }}
        />
        <PasskeyOffer />
      </>
    );
  }
  if (isOnline && !hasFailed) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading"
        className="gap-3"
      >
        <RenovationCardSkeleton />
        <RenovationCardSkeleton />
      </View>
    );
  }
  return (
    <EmptyState
      illustration="error"
      title="Can't load your projects"
      message="Check your connection and try again. You can start a new project in the meantime."
      action={{
        label: 'Retry',
        icon: RotateCw,
        isLoading: refresh.refreshing,
        onPress: refresh.onRefresh,
      }}
    >
      <Button
        label="New project"
        variant="secondary"
        icon={Plus}
        onPress={onCreate}
      />
    </EmptyState>
  );
}
