import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  applyPercentDone,
  applyStatus,
  TASK_STATUS_LABELS,
  TASK_STATUSES,
  type TaskProgress,
} from '../../../shared/domain/schedule/taskProgress';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { Slider } from '../../../shared/ui/Slider';
import type { TaskDraftForm } from '../hooks/useTaskDraft';

const PERCENT_STEP = 5;
const STATUS_OPTIONS = TASK_STATUSES.map(value => ({
  value,
  label: TASK_STATUS_LABELS[value],
}));

interface ProgressFieldsProps {
  form: TaskDraftForm;
  hasPercent: boolean;
}

export function ProgressFields({
  form,
  hasPercent,
}: ProgressFieldsProps): ReactElement {
  const [status, percentDone] = useWatch({
    control: form.control,
    name: ['status', 'percentDone'],
  });
  const progress = { status, percentDone };

  function setProgress(next: TaskProgress): void {
    form.setValue('status', next.status, { shouldDirty: true });
    form.setValue('percentDone', next.percentDone, { shouldDirty: true });
  }

  return (
    <>
      <FieldFrame label="Status">
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={next => setProgress(applyStatus(progress, next))}
        />
      </FieldFrame>
      {hasPercent ? (
        <Slider
          label="Percent done"
          value={percentDone}
          valueText={`${percentDone}%`}
          step={PERCENT_STEP}
          onChange={next => setProgress(applyPercentDone(progress, next))}
        />
      ) : null}
    </>
  );
}
