import type { ReactElement } from 'react';

import { StepScreen } from './StepScreen';
import type { EstimateLine } from '../../../shared/api/records';
import type { SaveForm } from '../../../shared/ui/form/useSaveForm';
import {
  ScopeFields,
  ScopeFooter,
  useScopeDraft,
  type Scope,
} from '../../estimate';
import { scheduleDraft } from '../domain/planNewProject';
import type { Property } from '../domain/propertySchema';
import { usePlanningContext } from '../hooks/usePlanningContext';

const NO_SAVED_LINES: EstimateLine[] = [];

interface ScopeStepProps {
  form: SaveForm<Scope, Scope>;
  property: Property & { id: string };
}

export function ScopeStep({ form, property }: ScopeStepProps): ReactElement {
  const draft = useScopeDraft(form.control, property, NO_SAVED_LINES);
  const { tier, categoryIds } = draft;
  const { schedule } = scheduleDraft(
    { ...property, tier, categoryIds },
    usePlanningContext(),
  );
  return (
    <StepScreen
      stepNumber={2}
      heading="What needs doing?"
      footer={
        <ScopeFooter
          draft={draft}
          weekCount={schedule.weekCount}
          action={{ label: 'Continue', onPress: form.submit }}
        />
      }
    >
      <ScopeFields draft={draft} propertyTypeId={property.propertyTypeId} />
    </StepScreen>
  );
}
