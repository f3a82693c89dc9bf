import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddPhotoButton } from './AddPhotoButton';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { COLUMN_COUNT } from '../domain/buildGridRows';
import { filterPhotos, GALLERY_FILTER } from '../domain/filterPhotos';
import { useAddPhotos } from '../hooks/useAddPhotos';
import { usePhotos } from '../hooks/usePhotos';

/** The Dashboard's section, with its heading. */
export function LatestPhotos({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useRootNavigation();
  const source = useAddPhotos(projectId, GALLERY_FILTER);
  const photos = filterPhotos(usePhotos(projectId), GALLERY_FILTER);
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all photos',
    onPress: () =>
      navigation.navigate('Project', { projectId, screen: 'Photos' }),
  };

  return (
    <View className="gap-3">
      <SectionHeader
        title="Latest photos"
        action={photos.length > 0 ? seeAllAction : undefined}
      />
      {photos.length === 0 ? (
        <AddPhotoButton
          label="Add your first photo"
          shape="row"
          onPress={source.openSheet}
        />
      ) : (
        <TileGrid>
          {photos.slice(0, COLUMN_COUNT).map(photo => (
            <PhotoTile key={photo.id} photo={photo} filter={GALLERY_FILTER} />
          ))}
          {photos.length < COLUMN_COUNT ? (
            <AddPhotoButton
              label="Add another"
              shape="tile"
              onPress={source.openSheet}
            />
          ) : null}
        </TileGrid>
      )}
      <PhotoSourceSheet source={source} />
    </View>
  );
}
