import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { useDiscardGuard } from '../../../shared/ui/form/useDiscardGuard';
import { useSaveForm } from '../../../shared/ui/form/useSaveForm';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { SCOPE_SCHEMA, type Scope } from '../../estimate';
import { PlanStep } from '../components/PlanStep';
import { PropertyStep } from '../components/PropertyStep';
import { ScopeStep } from '../components/ScopeStep';
import { planNewProject, type NewProjectPlan } from '../domain/planNewProject';
import {
  createBlankValues,
  PROPERTY_SCHEMA,
  type Property,
} from '../domain/propertySchema';
import { usePlanningContext } from '../hooks/usePlanningContext';

/** The three steps share one route, so that going back keeps everything entered. */
export function NewProjectScreen(): ReactElement {
  const navigation = useRootNavigation();
  const writer = useRecordWriter();
  const context = usePlanningContext();
  const [projectId] = useState(context.createId);
  // The result of step 1, then of step 2. Clearing one returns to its step.
  const [property, setProperty] = useState<(Property & { id: string }) | null>(
    null,
  );
  const [plan, setPlan] = useState<NewProjectPlan | null>(null);

  const propertyForm = useSaveForm({
    schema: PROPERTY_SCHEMA,
    defaultValues: createBlankValues(context.today),
    onSave: values =>
      Promise.resolve(setProperty({ ...values, id: projectId })),
  });
  const scopeForm = useSaveForm<Scope, Scope>({
    schema: SCOPE_SCHEMA,
    defaultValues: { tier: 'standard', categoryIds: [] },
    onSave: createProject,
    onSaved: () => navigation.replace('Project', { projectId }),
  });

  function createProject(scope: Scope): Promise<void> {
    const values = PROPERTY_SCHEMA.parse(propertyForm.getValues());
    const nextPlan = planNewProject(
      { ...values, ...scope, id: projectId },
      context,
    );
    setPlan(nextPlan);
    return writer.write(projectId, nextPlan.edits);
  }

  // Back, by the header, a swipe or Android's button, asks on step 1 and otherwise goes back a step.
  useDiscardGuard(property === null && propertyForm.isDirty);
  usePreventRemove(property !== null, ({ data: { action } }) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else if (plan === null) {
      setProperty(null);
    } else {
      setPlan(null);
    }
  });

  if (property === null) {
    return <PropertyStep form={propertyForm} />;
  }
  return plan === null ? (
    <ScopeStep form={scopeForm} property={property} />
  ) : (
    <PlanStep plan={plan} form={scopeForm} />
  );
}
