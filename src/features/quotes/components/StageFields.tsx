import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { Badge } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { AmountField } from '../../../shared/ui/form/AmountField';
import { SelectField } from '../../../shared/ui/form/SelectField';
import { TextField } from '../../../shared/ui/form/TextField';
import { IconButton } from '../../../shared/ui/IconButton';
import type { Option } from '../../../shared/ui/option';
import { Text } from '../../../shared/ui/Text';
import {
  describeLastStageError,
  type ScheduleFormOutput,
  type ScheduleFormValues,
} from '../domain/scheduleForm';

/** Below this width, in points at normal text size, the name takes a row of its own. */
const MIN_SHARED_ROW_WIDTH = 360;

interface StageFieldsProps {
  control: Control<ScheduleFormValues, unknown, ScheduleFormOutput>;
  index: number;
  cents: number;
  totalCents: number;
  isLast: boolean;
  dueOptions: readonly Option[];
  /** Absent when the stage cannot be removed. */
  onRemove?: () => void;
}

export function StageFields({
  control,
  index,
  cents,
  totalCents,
  isLast,
  dueOptions,
  onRemove,
}: StageFieldsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const title = `Stage ${index + 1}`;
  return (
    <Card className="gap-2">
      <View className="-mr-2 -mt-3 min-h-11 flex-row items-center gap-2">
        <Text variant="label">{title}</Text>
        <Badge
          tone="accent"
          label={`${Math.max(0, Math.round((cents * 100) / totalCents))}%`}
        />
        <View className="flex-1" />
        {onRemove ? (
          <IconButton
            icon={Trash2}
            variant="muted"
            label={`Remove stage ${index + 1}`}
            onPress={onRemove}
          />
        ) : null}
      </View>
      <View className="-mt-2 flex-row flex-wrap gap-2">
        <TextField
          control={control}
          name={`stages.${index}.name`}
          label={`${title} name`}
          isLabelHidden
          placeholder="Name"
          className={
            width / fontScale < MIN_SHARED_ROW_WIDTH ? 'w-full' : 'flex-[3]'
          }
        />
        {isLast ? (
          <FieldFrame
            label={`${title} amount`}
            isLabelHidden
            error={describeLastStageError(cents)}
            className="min-w-32 flex-[2]"
          >
            <View className="min-h-[50px] justify-center rounded-control bg-muted px-3.5 py-1.5">
              <Text weight="semibold" isTabular>
                {formatMoney(cents)}
              </Text>
              <Text variant="caption" color="mutedForeground">
                The balance
              </Text>
            </View>
          </FieldFrame>
        ) : (
          <AmountField
            control={control}
            name={`stages.${index}.amount`}
            label={`${title} amount`}
            isLabelHidden
            className="min-w-32 flex-[2]"
          />
        )}
      </View>
      <SelectField
        control={control}
        name={`stages.${index}.taskId`}
        label={`${title} due`}
        isLabelHidden
        options={dueOptions}
      />
    </Card>
  );
}
