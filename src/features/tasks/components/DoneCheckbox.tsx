import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { TaskProgress } from '../../../shared/domain/schedule/taskProgress';
import { Icon } from '../../../shared/ui/Icon';
import { joinClasses } from '../../../shared/ui/joinClasses';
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
      <View
        className={joinClasses(
          'h-7 w-7 items-center justify-center rounded-full border-2',
          isDone ? 'border-success bg-success' : 'border-control',
        )}
      >
        {isDone ? (
          <Icon icon={Check} color="card" size={16} strokeWidth={3} />
        ) : null}
      </View>
    </Pressable>
  );
}
