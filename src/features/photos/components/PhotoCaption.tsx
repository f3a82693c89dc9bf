import HardHat from 'lucide-react-native/icons/hard-hat';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useRecords } from '../../../shared/hooks/useRecords';
import { Badge } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { isAttachment, type PhotoItem } from '../domain/photoItem';
import { KIND_LABELS } from '../domain/photoText';

/** A longer caption needs more than `COLLAPSED_LINE_COUNT` lines on every phone. */
const MAX_SHORT_CAPTION_LENGTH = 120;
const COLLAPSED_LINE_COUNT = 2;

export function PhotoCaption({ photo }: { photo: PhotoItem }): ReactElement {
  const tasks = useRecords('task', photo.projectId);
  const task = tasks.find(({ id }) => id === photo.taskId);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = photo.caption.length > MAX_SHORT_CAPTION_LENGTH;
  return (
    <View className="gap-2">
      {isAttachment(photo) && !photo.caption ? null : (
        <ScrollView tabIndex={0} className="max-h-48">
          <Text
            selectable
            color={photo.caption ? 'foreground' : 'mutedForeground'}
            numberOfLines={
              isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
            }
          >
            {photo.caption || 'No caption'}
          </Text>
        </ScrollView>
      )}
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <Badge label={KIND_LABELS[photo.kind]} tone="accent" />
          {photo.source === 'contractor' ? (
            <Badge label="Contractor" icon={HardHat} />
          ) : null}
          {task ? <Badge label={task.name} icon={ListChecks} /> : null}
        </View>
        {isLong ? (
          <Button
            label={isExpanded ? 'Less' : 'More'}
            variant="plain"
            size="small"
            className="-my-2 -mr-3"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : null}
      </View>
    </View>
  );
}
