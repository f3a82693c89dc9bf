import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useProject } from '../../../shared/hooks/useProject';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { useServices } from '../../../shared/hooks/useServices';
import { Button } from '../../../shared/ui/Button';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import { showNotice } from '../../../shared/ui/notices';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { NoWorkPeriodsField } from '../components/NoWorkPeriodsField';
import { PropertyChangePreview } from '../components/PropertyChangePreview';
import { PropertyFields } from '../components/PropertyFields';
import { planPropertyEdit } from '../domain/planPropertyEdit';
import { PROPERTY_SCHEMA, toPropertyValues } from '../domain/propertySchema';

export function ProjectSettingsScreen({
  route,
}: RootScreenProps<'ProjectSettings'>): ReactElement {
  const { projectId } = route.params;
  const navigation = useRootNavigation();
  const project = useProject(projectId);
  const writer = useRecordWriter();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const context = {
    project,
    lines: useRecords('estimateLine', projectId),
    tasks: useRecords('task', projectId),
    quotes: useRecords('quote', projectId),
    catalogue: useCatalogue(),
    createId: useServices().createId,
  };
  const form = useScreenForm({
    schema: PROPERTY_SCHEMA,
    defaultValues: toPropertyValues(project),
    onSave: (_, changes) =>
      writer.write(projectId, planPropertyEdit(context, changes).edits),
  });

  async function deleteProject() {
    const isConfirmed = await confirm({
      title: `Delete “${project.name}”?`,
      message:
        "Its estimate, tasks, costs, quotes, defects, photos and chat will be deleted from all your devices. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      form.leave(() => navigation.popToTop());
      await writer.delete('project', projectId, projectId);
      showNotice('Project deleted');
    }
  }

  return (
    <Screen
      title="Project settings"
      subtitle={project.name}
      footer={
        <>
          <PropertyChangePreview form={form} context={context} />
          <SaveButton form={form} />
        </>
      }
    >
      <ScreenScroll spacing="form">
        <PropertyFields form={form} />
        <NoWorkPeriodsField form={form} />
        <Button
          label="Delete project"
          icon={Trash2}
          variant="destructivePlain"
          onPress={() => runWrite(deleteProject)}
        />
      </ScreenScroll>
    </Screen>
  );
}
