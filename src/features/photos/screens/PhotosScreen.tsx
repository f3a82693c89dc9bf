import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { RECORD_LIMITS } from '../../../shared/application/store/recordLimits';
import { useToday } from '../../../shared/hooks/useToday';
import { ChipGroup } from '../../../shared/ui/ChipGroup';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import type { ProjectTabProps } from '../../../shared/ui/routes';
import type { PhotoFilter } from '../../../shared/ui/routes/photosRoutes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { FailedUploadsBanner } from '../components/FailedUploadsBanner';
import { PhotoSourceSheet } from '../components/PhotoSourceSheet';
import { PhotoTile } from '../components/PhotoTile';
import { TileGrid } from '../components/TileGrid';
import { buildGridRows, type GridRow } from '../domain/buildGridRows';
import { filterPhotos, GALLERY_FILTER } from '../domain/filterPhotos';
import { isAttachment } from '../domain/photoItem';
import { KIND_OPTIONS, SOURCE_OPTIONS } from '../domain/photoText';
import { useAddPhotos } from '../hooks/useAddPhotos';
import { usePhotos } from '../hooks/usePhotos';

// Every mounted tile downloads its thumbnail, so few rows beyond the visible ones are mounted.
const INITIAL_ROW_COUNT = 7;
const MOUNTED_VIEWPORT_COUNT = 2;

const KIND_FILTERS = [{ value: 'all', label: 'All' }, ...KIND_OPTIONS] as const;
const SOURCE_FILTERS = [
  { value: 'all', label: 'Anyone' },
  ...SOURCE_OPTIONS,
] as const;

function renderRow(row: GridRow, filter: PhotoFilter): ReactElement {
  return row.type === 'heading' ? (
    <View className="pb-2 pt-1">
      <SectionHeader variant="overline" title={row.title} />
    </View>
  ) : (
    <View className="pb-1.5">
      <TileGrid>
        {row.photos.map(photo => (
          <PhotoTile key={photo.id} photo={photo} filter={filter} />
        ))}
      </TileGrid>
    </View>
  );
}

export function PhotosScreen({
  projectId,
}: ProjectTabProps<'Photos'>): ReactElement {
  const today = useToday();
  const photos = usePhotos(projectId);
  const [filter, setFilter] = useState(GALLERY_FILTER);
  const source = useAddPhotos(projectId, filter);
  const visiblePhotos = useMemo(
    () => filterPhotos(photos, filter),
    [photos, filter],
  );
  const rows = useMemo(
    () => buildGridRows(visiblePhotos, today),
    [visiblePhotos, today],
  );
  const isGalleryEmpty = photos.every(isAttachment);
  const addAction = {
    label: 'Add photo',
    icon: Camera,
    onPress: source.openSheet,
  };
  const banner = (
    <FailedUploadsBanner photos={photos} visiblePhotos={visiblePhotos} />
  );

  return (
    <Screen
      title="Photos"
      subtitle={`${photos.length} of ${RECORD_LIMITS.photo.maximum}`}
      toolbar={
        isGalleryEmpty ? undefined : (
          <>
            <SegmentedControl
              label="Show type"
              options={KIND_FILTERS}
              value={filter.kind ?? 'all'}
              onChange={kind =>
                setFilter({
                  ...filter,
                  kind: kind === 'all' ? undefined : kind,
                })
              }
            />
            <ChipGroup
              label="Show source"
              options={SOURCE_FILTERS}
              value={filter.source ?? 'all'}
              onChange={value =>
                setFilter({
                  ...filter,
                  source: value === 'all' ? undefined : value,
                })
              }
            />
            {banner}
          </>
        )
      }
    >
      {rows.length > 0 ? (
        <ScreenList
          // A new filter starts at the top.
          key={`${filter.kind}:${filter.source}`}
          hasFloatingButton
          isRefreshable
          data={rows}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={MOUNTED_VIEWPORT_COUNT}
          keyExtractor={row => row.key}
          renderItem={({ item }) => renderRow(item, filter)}
        />
      ) : (
        <ScreenScroll isRefreshable hasFloatingButton={!isGalleryEmpty}>
          {isGalleryEmpty ? (
            <>
              {banner}
              <EmptyState
                illustration="photos"
                title="No photos yet"
                message="Collect ideas you love, and keep a dated record of the work as it happens."
                action={addAction}
              />
            </>
          ) : (
            <EmptyState
              illustration="search"
              size="compact"
              title="No photos match"
              message="Try another type or source."
              action={{
                label: 'Show all photos',
                variant: 'secondary',
                onPress: () => setFilter(GALLERY_FILTER),
              }}
            />
          )}
        </ScreenScroll>
      )}
      {isGalleryEmpty ? null : <FloatingButton {...addAction} />}
      <PhotoSourceSheet source={source} />
    </Screen>
  );
}
