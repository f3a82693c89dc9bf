import type { ReactElement } from 'react';

import { AddPhotoButton } from './AddPhotoButton';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { Button } from '../../../shared/ui/Button';
import type { PhotoFilter } from '../../../shared/ui/routes/photosRoutes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { filterPhotos } from '../domain/filterPhotos';
import { usePhotos } from '../hooks/usePhotos';
import type { PhotoSource } from '../hooks/usePhotoSource';

/** With the add button, these fill two rows. */
const MAX_TILE_COUNT = 5;

interface PhotoStripProps {
  projectId: string;
  filter: PhotoFilter;
  addLabel: string;
  source: PhotoSource;
  isDraft?: boolean;
}

/** The photos of one task, expense or defect, with a button that adds more. */
export function PhotoStrip({
  projectId,
  filter,
  addLabel,
  source,
  isDraft,
}: PhotoStripProps): ReactElement {
  const navigation = useRootNavigation();
  const photos = filterPhotos(usePhotos(projectId), filter);
  const firstHiddenPhoto = photos[MAX_TILE_COUNT];
  const addProps = { label: addLabel, onPress: source.openSheet };
  return (
    <>
      {photos.length === 0 ? (
        <AddPhotoButton shape="row" {...addProps} />
      ) : (
        <TileGrid>
          {photos.slice(0, MAX_TILE_COUNT).map(photo => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              filter={filter}
              isDraft={isDraft}
            />
          ))}
          <AddPhotoButton shape="tile" {...addProps} />
        </TileGrid>
      )}
      {firstHiddenPhoto ? (
        <Button
          label={`See ${photos.length - MAX_TILE_COUNT} more`}
          variant="plain"
          size="small"
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              projectId,
              photoId: firstHiddenPhoto.id,
              filter,
            })
          }
        />
      ) : null}
      <PhotoSourceSheet source={source} title={addLabel} />
    </>
  );
}
