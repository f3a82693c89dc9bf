import type { ReactElement } from 'react';

import { EntityIcon } from './EntityIcon';
import {
  isDeleted,
  type StoredRecord,
} from '../../../shared/application/store/StoredRecord';
import { Badge } from '../../../shared/ui/Badge';
import { ListCardItem } from '../../../shared/ui/ListCardItem';
import { ListRow } from '../../../shared/ui/ListRow';
import type { RowPosition } from '../../../shared/ui/rowPosition';
import { useRecordText } from '../hooks/useRecordText';

interface WaitingRowProps {
  record: StoredRecord;
  position: RowPosition;
}

function getChangeLabel(record: StoredRecord): string {
  if (isDeleted(record)) {
    return 'Deleted';
  }
  return record.server ? 'Edited' : 'New';
}

export function WaitingRow({
  record,
  position,
}: WaitingRowProps): ReactElement {
  const { title, subtitle } = useRecordText(record);
  return (
    <ListCardItem position={position}>
      <ListRow
        leading={<EntityIcon entity={record.entity} />}
        title={title}
        subtitle={subtitle}
        trailing={<Badge label={getChangeLabel(record)} />}
      />
    </ListCardItem>
  );
}
