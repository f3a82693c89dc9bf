import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { Button } from '../../../shared/ui/Button';
import { ErrorState } from '../../../shared/ui/ErrorState';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { RejectionCard } from '../components/RejectionCard';
import { SyncStateCard } from '../components/SyncStateCard';
import { useRejectedRecords } from '../hooks/useRejectedRecords';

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

export function SyncScreen(): ReactElement {
  const { data: records = [], isError, refetch } = useRejectedRecords();
  return (
    <Screen
      title="Sync"
      shouldShowSyncStatus={false}
      footer={<SyncNowButton />}
    >
      <ScreenList
        isRefreshable
        data={records}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RejectionCard record={item} />}
        ListHeaderComponent={
          <View className="gap-4">
            <SyncStateCard />
            {records.length > 0 ? (
              <SectionHeader title="Needs attention" />
            ) : null}
          </View>
        }
        ListEmptyComponent={
          isError ? <ErrorState onRetry={() => void refetch()} /> : null
        }
      />
    </Screen>
  );
}
