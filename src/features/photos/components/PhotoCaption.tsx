import HardHat from 'lucide-react-native/icons/hard-hat';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useRecords } from '../../../shared/hooks/useRecords';
import { Badge } from '../../../shared/ui/Badge';
import { Text } from '../../../shared/ui/Text';
import type { PhotoItem } from '../domain/photoItem';
import { KIND_LABELS } from '../domain/photoText';

export function PhotoCaption({ photo }: { photo: PhotoItem }): ReactElement {
  const tasks = useRecords('task', photo.projectId);
  const task = tasks.find(({ id }) => id === photo.taskId);
  return (
    <View className="min-h-14 justify-center gap-2">
      {photo.caption ? (
        <ScrollView key={photo.id} tabIndex={0} className="max-h-28">
          <Text selectable>{photo.caption}</Text>
        </ScrollView>
      ) : null}
      <View className="flex-row flex-wrap gap-1.5">
        <Badge label={KIND_LABELS[photo.kind]} tone="accent" />
        {photo.source === 'contractor' ? (
          <Badge label="Contractor" icon={HardHat} />
        ) : null}
        {task ? <Badge label={task.name} icon={ListChecks} /> : null}
      </View>
    </View>
  );
}
