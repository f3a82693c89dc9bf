import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { PredecessorSheet } from './PredecessorSheet';
import type { ScheduledTask } from '../../../shared/domain/schedule/calculateProjectSchedule';
import { Chip } from '../../../shared/ui/Chip';
import { ChipRow } from '../../../shared/ui/ChipRow';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import type { TaskDraftForm } from '../hooks/useTaskDraft';

interface PredecessorFieldProps {
  control: TaskDraftForm['control'];
  taskId: string;
  tasks: ScheduledTask[];
  today: string;
}

export function PredecessorField({
  control,
  taskId,
  tasks,
  today,
}: PredecessorFieldProps): ReactElement | null {
  const {
    field: { value: selectedIds, onChange },
  } = useController({ control, name: 'predecessorIds' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const candidates = tasks.filter(
    task => task.id !== taskId && !task.isHandover,
  );
  if (candidates.length === 0) {
    return null;
  }

  return (
    <FieldFrame label="Starts after">
      <ChipRow overflow="wrap">
        {candidates
          .filter(task => selectedIds.includes(task.id))
          .map(task => (
            <Chip
              key={task.id}
              variant="removable"
              label={task.name}
              onPress={() => onChange(selectedIds.filter(id => id !== task.id))}
            />
          ))}
        <Chip
          variant="action"
          icon={Plus}
          label="Add"
          accessibilityLabel="Add a task that must finish first"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      <PredecessorSheet
        taskId={taskId}
        candidates={candidates}
        selectedIds={selectedIds}
        today={today}
        onChange={onChange}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldFrame>
  );
}
