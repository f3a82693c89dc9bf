import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { DefectRow } from './DefectRow';
import { DefectSummary } from './DefectSummary';
import type { Defect } from '../../../shared/api/records';
import { useRecords } from '../../../shared/hooks/useRecords';
import { ChipGroup } from '../../../shared/ui/ChipGroup';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { ListCardItem } from '../../../shared/ui/ListCardItem';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import {
  getRowPosition,
  type RowPosition,
} from '../../../shared/ui/rowPosition';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { usePhotos } from '../../photos';
import {
  countByStatus,
  type DefectStatus,
  STATUS_LABELS,
  STATUSES,
} from '../domain/defectStatus';
import { groupByRoom } from '../domain/rooms';

type Filter = DefectStatus | 'all';

type Row =
  | { type: 'room'; key: string; room: string }
  | { type: 'defect'; key: string; defect: Defect; position: RowPosition };

function buildRows(allDefects: Defect[], filter: Filter): Row[] {
  return groupByRoom(
    allDefects.filter(({ status }) => filter === 'all' || status === filter),
  ).flatMap(({ key, room, defects }): Row[] => [
    { type: 'room', key, room: room || 'No room' },
    ...defects.map((defect, index) => ({
      type: 'defect' as const,
      key: defect.id,
      defect,
      position: getRowPosition(index, defects.length),
    })),
  ]);
}

/** The body of a `Screen`, with its floating button. */
export function DefectList({ projectId }: { projectId: string }): ReactElement {
  const navigation = useRootNavigation();
  const defects = useRecords('defect', projectId);
  const vendors = useRecords('vendor', projectId);
  const photos = usePhotos(projectId);
  const [filter, setFilter] = useState<Filter>('all');
  const rows = useMemo(() => buildRows(defects, filter), [defects, filter]);
  const hasRows = rows.length > 0;
  const counts = countByStatus(defects);
  const addAction = {
    label: 'Add defect',
    icon: Plus,
    onPress() {
      // A filter could hide the new defect.
      setFilter('all');
      navigation.navigate('DefectForm', { projectId });
    },
  };

  if (defects.length === 0) {
    return (
      <ScreenScroll isRefreshable>
        <EmptyState
          illustration="tasks"
          title="No defects recorded"
          message="Walk through each room before your last payment, and note anything that needs fixing."
          action={addAction}
        />
      </ScreenScroll>
    );
  }

  function renderRow({ item: row }: { item: Row }) {
    if (row.type === 'room') {
      return (
        <View className="pb-2 pt-3">
          <SectionHeader variant="overline" title={row.room} />
        </View>
      );
    }
    const { defect, position } = row;
    return (
      <ListCardItem position={position}>
        <DefectRow
          defect={defect}
          vendorName={vendors.find(({ id }) => id === defect.vendorId)?.name}
          photo={photos.find(({ defectId }) => defectId === defect.id)}
        />
      </ListCardItem>
    );
  }

  return (
    <>
      <ScreenList
        hasFloatingButton={hasRows}
        isRefreshable
        data={rows}
        keyExtractor={row => row.key}
        renderItem={renderRow}
        ListHeaderComponent={
          <View className="gap-3">
            <DefectSummary counts={counts} />
            <ChipGroup<Filter>
              label="Defect status"
              options={[
                { value: 'all', label: `All ${defects.length}` },
                ...STATUSES.map(value => ({
                  value,
                  label: `${STATUS_LABELS[value]} ${counts[value]}`,
                })),
              ]}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            size="compact"
            illustration="search"
            title={`No ${filter} defects`}
            action={{
              label: 'Show all defects',
              variant: 'secondary',
              onPress: () => setFilter('all'),
            }}
          />
        }
      />
      {hasRows ? <FloatingButton {...addAction} /> : null}
    </>
  );
}
