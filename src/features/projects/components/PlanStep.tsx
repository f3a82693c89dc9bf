import Calculator from 'lucide-react-native/icons/calculator';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import type { ReactElement } from 'react';

import { StepScreen } from './StepScreen';
import {
  formatDate,
  formatDayCount,
} from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { useToday } from '../../../shared/hooks/useToday';
import {
  SaveButton,
  type SaveButtonProps,
} from '../../../shared/ui/form/SaveButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { Illustration } from '../../../shared/ui/illustrations/Illustration';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { formatCategoryCount } from '../../estimate';
import type { NewProjectPlan } from '../domain/planNewProject';

interface PlanStepProps {
  plan: NewProjectPlan;
  form: SaveButtonProps['form'];
}

/** Shown while the project is saved, and afterwards only if that failed. */
export function PlanStep({
  plan: { estimate, schedule },
  form,
}: PlanStepProps): ReactElement {
  const today = useToday();
  const hasFailed = form.saveError !== null;
  return (
    <StepScreen
      stepNumber={3}
      heading="Your plan"
      footer={
        <SaveButton
          form={{ ...form, isSaving: !hasFailed }}
          label={hasFailed ? 'Retry' : 'Saving your project'}
        />
      }
    >
      <Illustration name="tasks" width={160} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Calculator} />}
          title={`Estimated at ${formatMoney(estimate.totalCents)}`}
          subtitle={formatCategoryCount(estimate.categories.length)}
        />
        <ListRow
          leading={<IconTile icon={ChartGantt} />}
          title={`Handover on ${formatDate(schedule.handoverDate, today)}`}
          subtitle={formatDayCount(schedule.workingDayCount, 'working')}
        />
      </ListCard>
    </StepScreen>
  );
}
