import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import type { AccountDataSharing } from '../../exports';

export function ExportRow({
  shareAccountData,
  isPreparing,
}: AccountDataSharing): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={Download} />}
      title="Export my data"
      subtitle={
        isPreparing
          ? 'Preparing your file…'
          : 'Every project and photo, as a ZIP file'
      }
      isDisabled={isPreparing}
      onPress={shareAccountData}
    />
  );
}
