import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DateInput } from '../../../shared/ui/DateInput';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { IconButton } from '../../../shared/ui/IconButton';
import type { TaskDraftForm } from '../hooks/useTaskDraft';

const LABEL = 'Start no earlier than';

export function EarliestStartField({
  control,
}: Pick<TaskDraftForm, 'control'>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'earliestStartDate' });
  return (
    <FieldFrame
      label={LABEL}
      hint="For a delivery date, or a day when the contractor is free."
      error={error?.message}
    >
      <View className="flex-row items-center gap-1">
        <DateInput
          label={LABEL}
          isLabelHidden
          placeholder="As soon as possible"
          value={value}
          onChange={onChange}
          className="flex-1"
        />
        {value ? (
          <IconButton
            icon={X}
            label="Clear the date"
            variant="muted"
            onPress={() => onChange('')}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}
