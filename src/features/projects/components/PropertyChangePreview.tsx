import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { PropertyFormProps } from './propertyForm';
import { calculatePlan } from '../../../shared/domain/schedule/calculatePlan';
import { usePlanInput } from '../../../shared/hooks/useSchedule';
import { PlanEditPreview } from '../../estimate';
import {
  planPropertyEdit,
  type PropertyEditContext,
} from '../domain/planPropertyEdit';
import { PROPERTY_SCHEMA } from '../domain/propertySchema';

interface PropertyChangePreviewProps extends PropertyFormProps {
  context: PropertyEditContext;
}

export function PropertyChangePreview({
  form,
  context,
}: PropertyChangePreviewProps): ReactElement | null {
  const planInput = usePlanInput(context.project.id);
  const property = PROPERTY_SCHEMA.safeParse(
    useWatch({ control: form.control }),
  ).data;
  if (property === undefined || !form.isDirty) {
    return null;
  }
  const { project, estimate, tasks } = planPropertyEdit(context, property);
  return (
    <PlanEditPreview
      projectId={project.id}
      nextTotalCents={estimate.totalCents}
      nextHandoverDate={
        calculatePlan({ ...planInput, project, tasks }).handoverDate
      }
    />
  );
}
