import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EntityIcon } from './EntityIcon';
import type { RejectedRecord } from '../../../shared/application/sync/rejections';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { describeRejection } from '../domain/describeRejection';
import { useEditAction } from '../hooks/useEditAction';
import { useRecordText } from '../hooks/useRecordText';

export function RejectionCard({
  record,
}: {
  record: RejectedRecord;
}): ReactElement {
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const writer = useRecordWriter();
  const openForm = useEditAction(record);
  const { title, subtitle } = useRecordText(record);
  const { reason, discardEffect } = describeRejection(record);

  async function discardChange() {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: discardEffect,
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) {
      await writer.discardEdits(record);
    }
  }

  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row items-center gap-3">
        <EntityIcon entity={record.entity} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="footnote" color="mutedForeground" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      </View>
      <Banner tone="warning" message={reason} />
      <View className="flex-row gap-3">
        <Button
          label="Discard"
          accessibilityLabel={`Discard ${title}`}
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={() => runWrite(discardChange)}
        />
        {openForm ? (
          <Button
            label="Edit"
            accessibilityLabel={`Edit ${title}`}
            icon={Pencil}
            variant="tonal"
            size="small"
            className="flex-1"
            onPress={openForm}
          />
        ) : null}
      </View>
    </Card>
  );
}
