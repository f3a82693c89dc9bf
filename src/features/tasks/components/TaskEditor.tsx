import type { ReactElement } from 'react';

import { DeletedTask } from './DeletedTask';
import { EarliestStartField } from './EarliestStartField';
import { HandoverEffect } from './HandoverEffect';
import { PredecessorField } from './PredecessorField';
import { ProgressFields } from './ProgressFields';
import { TimingBanner } from './TimingBanner';
import { WorkFields } from './WorkFields';
import type { Task } from '../../../shared/api/records';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { DeleteButton } from '../../../shared/ui/DeleteButton';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { SwitchField } from '../../../shared/ui/form/SwitchField';
import { TextField } from '../../../shared/ui/form/TextField';
import { ListCard } from '../../../shared/ui/ListCard';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { TaskPhotos } from '../../photos';
import { useDeleteTask } from '../hooks/useDeleteTask';
import { useTaskDraft } from '../hooks/useTaskDraft';

interface TaskEditorProps {
  /** The values that the form opens with. */
  initialTask: Task;
  isNew: boolean;
  today: string;
}

export function TaskEditor({
  initialTask,
  isNew,
  today,
}: TaskEditorProps): ReactElement {
  const { id, projectId, isHandover } = initialTask;
  const schedule = useSchedule(projectId);
  const savedTask = schedule.taskById.get(id);
  const { form, preview } = useTaskDraft(initialTask, isNew);
  const { control } = form;
  const { getConfirmation, deleteTask, isDeleting } = useDeleteTask(
    initialTask,
    today,
  );

  if (!isNew && !savedTask && !isDeleting) {
    return <DeletedTask onClose={() => form.leave()} />;
  }

  const bannerTask = preview && !preview.hasCycle ? preview.task : savedTask;
  const timingBanner = bannerTask ? (
    <TimingBanner task={bannerTask} savedTask={savedTask} today={today} />
  ) : null;
  const progressFields = (
    <ProgressFields form={form} hasPercent={!isHandover} />
  );

  return (
    <Screen
      title={isNew ? 'New task' : initialTask.name}
      actions={
        isNew || isHandover ? null : (
          <DeleteButton
            label="Delete task"
            getConfirmation={getConfirmation}
            onDelete={deleteTask}
            onDeleted={form.leave}
          />
        )
      }
      footer={
        <>
          {preview ? (
            <HandoverEffect
              preview={preview}
              handoverDate={schedule.handoverDate}
            />
          ) : null}
          <SaveButton form={form} />
        </>
      }
    >
      <ScreenScroll spacing="form">
        {isNew ? null : timingBanner}
        {isNew ? null : progressFields}
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="e.g. Fridge delivery"
          autoFocus={isNew}
        />
        {isHandover ? null : (
          <>
            <WorkFields control={control} />
            <PredecessorField
              control={control}
              taskId={id}
              tasks={schedule.tasks}
              today={today}
            />
          </>
        )}
        <EarliestStartField control={control} />
        {/* A new task has no banner while its duration is invalid, so the banner follows the fields. */}
        {isNew ? timingBanner : null}
        {isHandover ? null : (
          <ListCard>
            <SwitchField
              control={control}
              name="isMilestone"
              title="Milestone"
              subtitle={
                initialTask.milestoneName ?? 'Shows a diamond on the timeline'
              }
            />
          </ListCard>
        )}
        {isNew ? (
          progressFields
        ) : (
          <TaskPhotos projectId={projectId} taskId={id} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
