import { useState, type ReactElement } from 'react';

import type { Task } from '../../../shared/api/records';
import { calculateProjectSchedule } from '../../../shared/domain/schedule/calculateProjectSchedule';
import { applyTaskChanges } from '../../../shared/domain/schedule/taskChanges';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useProject } from '../../../shared/hooks/useProject';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { usePlanInput, useSchedule } from '../../../shared/hooks/useSchedule';
import { useServices } from '../../../shared/hooks/useServices';
import { useToday } from '../../../shared/hooks/useToday';
import { Banner } from '../../../shared/ui/Banner';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { PlanEditPreview } from '../components/PlanEditPreview';
import { ScopeFields } from '../components/ScopeFields';
import { ScopeFooter } from '../components/ScopeFooter';
import {
  StartedTasksDialog,
  type StartedTasksChoice,
  type StartedTasksDialogProps,
} from '../components/StartedTasksDialog';
import { planScopeEdit, planScopeTasks } from '../domain/planScopeEdit';
import { SCOPE_SCHEMA, type Scope } from '../domain/scopeSchema';
import { useScopeDraft } from '../hooks/useScopeDraft';

export function EditScopeScreen({
  route,
}: RootScreenProps<'EditScope'>): ReactElement {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const lines = useRecords('estimateLine', projectId);
  const planInput = usePlanInput(projectId);
  const catalogue = useCatalogue();
  const { createId } = useServices();
  const today = useToday();
  const writer = useRecordWriter();
  const [dialog, setDialog] = useState<StartedTasksDialogProps | null>(null);
  const context = {
    project,
    lines,
    tasks: planInput.tasks,
    expenses: useRecords('expense', projectId),
    schedule: useSchedule(projectId),
    catalogue,
    createId,
    today,
  };

  async function askAboutStartedTasks(startedTasks: Task[]) {
    const choice = await new Promise<StartedTasksChoice>(resolve =>
      setDialog({
        taskNames: startedTasks.map(task => task.name),
        onClosed: resolve,
      }),
    );
    setDialog(null);
    return choice;
  }

  async function saveScope(_: Scope, changes: Partial<Scope>) {
    const { startedTasks } = planScopeTasks(
      context,
      changes.categoryIds ?? project.categoryIds,
    );
    const choice =
      startedTasks.length > 0
        ? await askAboutStartedTasks(startedTasks)
        : 'keep';
    if (choice === 'cancel') {
      return false;
    }
    return writer.write(
      projectId,
      planScopeEdit(context, changes, choice === 'remove'),
    );
  }

  const form = useScreenForm<Scope, Scope>({
    schema: SCOPE_SCHEMA,
    defaultValues: { tier: project.tier, categoryIds: project.categoryIds },
    onSave: saveScope,
  });
  const draft = useScopeDraft(form.control, project, lines);
  const tasks = applyTaskChanges(
    planInput.tasks,
    planScopeTasks(context, draft.categoryIds),
  );
  const { handoverDate, weekCount } = calculateProjectSchedule({
    ...planInput,
    tasks,
    today,
  });

  return (
    <Screen
      title="Edit scope"
      subtitle={project.name}
      footer={
        <>
          {form.saveError ? (
            <Banner tone="destructive" message={form.saveError} />
          ) : null}
          {draft.categoryIds.length > 0 ? (
            <PlanEditPreview
              projectId={projectId}
              nextTotalCents={draft.totalCents}
              nextHandoverDate={handoverDate}
            />
          ) : null}
          <ScopeFooter
            draft={draft}
            weekCount={weekCount}
            action={{
              label: 'Save',
              isLoading: form.isSaving,
              onPress: form.submit,
            }}
          />
        </>
      }
    >
      <ScreenScroll>
        <ScopeFields draft={draft} propertyTypeId={project.propertyTypeId} />
      </ScreenScroll>
      {dialog ? <StartedTasksDialog {...dialog} /> : null}
    </Screen>
  );
}
