import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { ChangeImpactTable } from './ChangeImpactTable';
import type { ChangeOrder } from '../../../shared/api/records';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import type {
  ChangeOrderFormOutput,
  ChangeOrderFormValues,
} from '../domain/changeOrderForm';
import { useChangeImpact } from '../hooks/useChangeImpact';
import { useTypedDeltas } from '../hooks/useTypedDeltas';

interface ChangeOrderPreviewProps {
  projectId: string;
  /** Undefined for a new order. */
  order: ChangeOrder | undefined;
  control: Control<ChangeOrderFormValues, unknown, ChangeOrderFormOutput>;
}

/** The effect of the typed cost and days, once they are valid. */
export function ChangeOrderPreview({
  projectId,
  order,
  control,
}: ChangeOrderPreviewProps): ReactElement | null {
  const getImpact = useChangeImpact(projectId);
  const deltas = useTypedDeltas(control);
  if (!deltas) {
    return null;
  }
  const draft = order ?? {
    id: 'draft',
    projectId,
    title: '',
    reason: '',
    createdAt: '',
  };
  return (
    <FieldFrame
      label={
        order?.status === 'approved' ? 'When you save' : 'If you approve it'
      }
    >
      <ChangeImpactTable
        impact={getImpact({ ...draft, ...deltas, status: 'approved' })}
      />
    </FieldFrame>
  );
}
