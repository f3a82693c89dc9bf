import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ErrorState } from '../../../shared/ui/ErrorState';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { SkeletonState } from '../../../shared/ui/Skeleton';
import { RejectionCard } from '../components/RejectionCard';
import { SyncStateCard } from '../components/SyncStateCard';
import { WaitingPhotosRow } from '../components/WaitingPhotosRow';
import { WaitingRow } from '../components/WaitingRow';
import { buildSyncRows, type SyncRow } from '../domain/buildSyncRows';
import { useUnsyncedRecords } from '../hooks/useUnsyncedRecords';

function SyncNowButton(): ReactElement {
  const { isOnline } = useSyncStatus();
  const { refreshing: isRefreshing, onRefresh } = usePullToRefresh();
  return (
    <Button
      label="Sync now"
      icon={RefreshCw}
      isDisabled={!isOnline}
      isLoading={isRefreshing}
      onPress={onRefresh}
    />
  );
}

function renderRow({ item: row }: { item: SyncRow }): ReactElement {
  switch (row.type) {
    case 'heading':
      return (
        <View className="pb-3">
          <SectionHeader title={row.title} />
        </View>
      );
    case 'rejected':
      return <RejectionCard record={row.record} />;
    case 'photos':
      return (
        <WaitingPhotosRow photoCount={row.photoCount} position={row.position} />
      );
    case 'waiting':
      return <WaitingRow record={row.record} position={row.position} />;
  }
}

export function SyncScreen(): ReactElement {
  const { data, status, refetch } = useUnsyncedRecords();
  const { pendingPhotoCount } = useSyncStatus();
  const emptyStates = {
    pending: <SkeletonState rowCount={2} />,
    error: <ErrorState onRetry={() => void refetch()} />,
    success: (
      <EmptyState
        size="compact"
        illustration="homes"
        title="No changes waiting"
        message="Anything you add or edit without a signal waits here."
      />
    ),
  };
  return (
    <Screen
      title="Sync"
      shouldShowSyncStatus={false}
      footer={<SyncNowButton />}
    >
      <ScreenList
        isRefreshable
        data={data ? buildSyncRows(data, pendingPhotoCount) : []}
        keyExtractor={({ key }) => key}
        renderItem={renderRow}
        ListHeaderComponent={
          <View className="pb-4">
            <SyncStateCard />
          </View>
        }
        ListEmptyComponent={emptyStates[status]}
      />
    </Screen>
  );
}
