import { type ReactElement, useState } from 'react';

import { formatDate } from '../../../shared/domain/calendar/formatDate';
import type { ScheduledTask } from '../../../shared/domain/schedule/calculateProjectSchedule';
import { wouldCreateCycle } from '../../../shared/domain/schedule/taskGraph';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { CheckboxRow } from '../../../shared/ui/CheckboxRow';
import { ListCard } from '../../../shared/ui/ListCard';
import { SearchField } from '../../../shared/ui/SearchField';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { CYCLE_MESSAGE } from '../domain/taskForm';

/** A sheet is not virtualised, so a longer list is searched instead. */
const MAX_ROW_COUNT = 30;

interface PredecessorSheetProps {
  taskId: string;
  candidates: ScheduledTask[];
  selectedIds: string[];
  today: string;
  onChange: (ids: string[]) => void;
  isOpen: boolean;
  onClose: () => void;
}

export function PredecessorSheet({
  taskId,
  candidates,
  selectedIds,
  today,
  onChange,
  isOpen,
  onClose,
}: PredecessorSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const [rejectedTask, setRejectedTask] = useState<ScheduledTask | null>(null);
  const matches = candidates.filter(task =>
    task.name.toLowerCase().includes(query.trim().toLowerCase()),
  );

  function toggleTask(task: ScheduledTask, isChecked: boolean): void {
    const isRejected =
      isChecked && wouldCreateCycle(candidates, taskId, [task.id]);
    setRejectedTask(isRejected ? task : null);
    if (!isRejected) {
      const otherIds = selectedIds.filter(id => id !== task.id);
      onChange(isChecked ? [...otherIds, task.id] : otherIds);
    }
  }

  function close(): void {
    setRejectedTask(null);
    setQuery('');
    onClose();
  }

  return (
    <Sheet
      title="Starts after"
      subtitle="Choose the tasks that must finish first."
      isOpen={isOpen}
      onClose={close}
      footer={
        <>
          {rejectedTask ? (
            <Banner
              tone="destructive"
              title={CYCLE_MESSAGE}
              message={`${rejectedTask.name} already waits for this task.`}
            />
          ) : null}
          <Button label="Done" onPress={close} />
        </>
      }
    >
      {candidates.length > MAX_ROW_COUNT ? (
        <SearchField label="Search tasks" value={query} onChange={setQuery} />
      ) : null}
      {matches.length > 0 ? (
        <ListCard>
          {matches.slice(0, MAX_ROW_COUNT).map(task => (
            <CheckboxRow
              key={task.id}
              title={task.name}
              subtitle={`Ends ${formatDate(task.earlyFinish, today)}`}
              isChecked={selectedIds.includes(task.id)}
              onChange={isChecked => toggleTask(task, isChecked)}
            />
          ))}
        </ListCard>
      ) : (
        <Text color="mutedForeground" className="py-6 text-center">
          No task has that name.
        </Text>
      )}
      {matches.length > MAX_ROW_COUNT ? (
        <Text
          variant="footnote"
          color="mutedForeground"
          className="text-center"
        >
          Search to find the other {matches.length - MAX_ROW_COUNT}.
        </Text>
      ) : null}
    </Sheet>
  );
}
