import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { TaskProgress } from '../../../shared/domain/schedule/taskProgress';
import { CheckRing } from '../../../shared/ui/CheckRing';
import type { ToggleDone } from '../hooks/useToggleDone';

/** It takes the task's fields, not the task, so that a change of dates does not render it. */
interface DoneCheckboxProps extends TaskProgress {
  taskId: string;
  taskName: string;
  onToggle: ToggleDone;
}

export function DoneCheckbox({
  taskId,
  taskName,
  status,
  percentDone,
  onToggle,
}: DoneCheckboxProps): ReactElement {
  const isDone = status === 'done';
  return (
    <Pressable
      role="checkbox"
      aria-label={`Mark ${taskName} done`}
      aria-checked={isDone}
      onPress={() => onToggle(taskId, { status, percentDone })}
      className="justify-center pl-2 pr-4 active:opacity-60"
    >
      <CheckRing variant={isDone ? 'filled' : 'empty'} />
    </Pressable>
  );
}
