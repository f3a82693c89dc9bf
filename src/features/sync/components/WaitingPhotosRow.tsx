import type { ReactElement } from 'react';

import { EntityIcon } from './EntityIcon';
import { formatCount } from '../../../shared/domain/formatCount';
import { Badge } from '../../../shared/ui/Badge';
import { ListCardItem } from '../../../shared/ui/ListCardItem';
import { ListRow } from '../../../shared/ui/ListRow';
import type { RowPosition } from '../../../shared/ui/rowPosition';

interface WaitingPhotosRowProps {
  photoCount: number;
  position: RowPosition;
}

/** A photo has no record until its upload succeeds, so one row counts them all. */
export function WaitingPhotosRow({
  photoCount,
  position,
}: WaitingPhotosRowProps): ReactElement {
  return (
    <ListCardItem position={position}>
      <ListRow
        leading={<EntityIcon entity="photo" />}
        title={formatCount(photoCount, 'photo')}
        subtitle="Not uploaded yet"
        trailing={<Badge label="New" />}
      />
    </ListCardItem>
  );
}
