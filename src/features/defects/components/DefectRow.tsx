import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DefectStatusButton } from './DefectStatusButton';
import type { Defect } from '../../../shared/api/records';
import { Badge } from '../../../shared/ui/Badge';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Text } from '../../../shared/ui/Text';
import { type PhotoItem, PhotoThumbnail } from '../../photos';
import { STATUS_LABELS } from '../domain/defectStatus';

const STATUS_TONES = {
  open: 'warning',
  fixed: 'accent',
  checked: 'success',
} as const;

interface DefectRowProps {
  defect: Defect;
  vendorName: string | undefined;
  photo: PhotoItem | undefined;
}

export function DefectRow({
  defect,
  vendorName,
  photo,
}: DefectRowProps): ReactElement {
  const { id, projectId, description, status } = defect;
  const navigation = useRootNavigation();

  return (
    <ListRow
      title={description}
      accessibilityLabel={[description, STATUS_LABELS[status], vendorName]
        .filter(Boolean)
        .join(', ')}
      leading={
        photo ? (
          <PhotoThumbnail photo={photo} className="h-14 w-14 rounded-card" />
        ) : (
          <IconTile icon={Wrench} tone="neutral" size="large" />
        )
      }
      accessory={<DefectStatusButton defect={defect} />}
      onPress={() =>
        navigation.navigate('DefectForm', { projectId, defectId: id })
      }
    >
      <View className="mt-1 flex-row items-center gap-2">
        <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
        <Text
          variant="footnote"
          color="mutedForeground"
          numberOfLines={1}
          className="flex-1"
        >
          {vendorName}
        </Text>
      </View>
    </ListRow>
  );
}
