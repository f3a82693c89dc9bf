import { type ReactElement, useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useRecords } from '../../../shared/hooks/useRecords';
import { Chip } from '../../../shared/ui/Chip';
import { ChipRow } from '../../../shared/ui/ChipRow';
import { TextField } from '../../../shared/ui/form/TextField';
import {
  type BoundFieldProps,
  useField,
} from '../../../shared/ui/form/useField';
import { getRoomKey, suggestRooms } from '../domain/rooms';

/** Free text, with rooms to tap. */
export function RoomField<Values extends FieldValues, Output>({
  projectId,
  ...fieldProps
}: BoundFieldProps<Values, Output> & { projectId: string }): ReactElement {
  const { value, onChange } = useField<string, Values, Output>(fieldProps);
  const defects = useRecords('defect', projectId);
  const rooms = useMemo(() => suggestRooms(defects), [defects]);
  return (
    <View className="gap-2">
      <TextField
        {...fieldProps}
        label="Room"
        placeholder="Type or pick a room"
      />
      <ChipRow>
        {rooms.map(room => (
          <Chip
            key={room}
            variant="suggestion"
            label={room}
            isSelected={getRoomKey(room) === getRoomKey(value)}
            onPress={() => onChange(room)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
