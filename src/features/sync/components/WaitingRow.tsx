import type { ReactElement } from 'react';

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
  return (
    <ListCardItem position={position}>
      <ListRow
        {...useRecordText(record)}
        trailing={<Badge label={getChangeLabel(record)} />}
      />
    </ListCardItem>
  );
}
