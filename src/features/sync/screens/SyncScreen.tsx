import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StoredRecord } from '../../../shared/application/store/StoredRecord';
import type { RejectedRecord } from '../../../shared/application/sync/rejections';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ErrorState } from '../../../shared/ui/ErrorState';
import {
  getRowPosition,
  type RowPosition,
} from '../../../shared/ui/rowPosition';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { SkeletonState } from '../../../shared/ui/Skeleton';
import { RejectionCard } from '../components/RejectionCard';
import { SyncStateCard } from '../components/SyncStateCard';
import { WaitingRow } from '../components/WaitingRow';
import {
  type UnsyncedRecords,
  useUnsyncedRecords,
} from '../hooks/useUnsyncedRecords';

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

type Row =
  | { type: 'heading'; key: string }
  | { type: 'rejected'; key: string; record: RejectedRecord }
  | {
      type: 'waiting';
      key: string;
      record: StoredRecord;
      position: RowPosition;
    };

function buildSection(heading: string, rows: Row[]): Row[] {
  return rows.length > 0 ? [{ type: 'heading', key: heading }, ...rows] : [];
}

function buildRows({ rejected, waiting }: UnsyncedRecords): Row[] {
  return [
    ...buildSection(
      'Needs attention',
      rejected.map(record => ({ type: 'rejected', key: record.id, record })),
    ),
    ...buildSection(
      'Waiting to sync',
      waiting.map((record, index) => ({
        type: 'waiting',
        key: record.id,
        record,
        position: getRowPosition(index, waiting.length),
      })),
    ),
  ];
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  switch (row.type) {
    case 'heading':
      return (
        <View className="pb-3">
          <SectionHeader title={row.key} />
        </View>
      );
    case 'rejected':
      return <RejectionCard record={row.record} />;
    case 'waiting':
      return <WaitingRow record={row.record} position={row.position} />;
  }
}

export function SyncScreen(): ReactElement {
  const { data, status, refetch } = useUnsyncedRecords();
  const emptyStates = {
    pending: <SkeletonState rowCount={2} />,
    error: <ErrorState onRetry={() => void refetch()} />,
    success: (
      <EmptyState
        size="compact"
        illustration="homes"
        title="No changes waiting"
        message="Edits made without a signal wait here. New photos show their upload progress in Photos."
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
        data={data ? buildRows(data) : []}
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
