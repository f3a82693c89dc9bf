import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { GROUP_ICONS } from './propertyGroups';
import { FiguresSkeleton } from './RenovationCardSkeleton';
import type { Project } from '../../../shared/api/records';
import type { ProjectSummary } from '../../../shared/application/store/manifest';
import {
  describeProperty,
  findPropertyType,
} from '../../../shared/domain/estimate/catalogueLookup';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { calculatePlan } from '../../../shared/domain/schedule/calculatePlan';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { Badge } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { IconTile } from '../../../shared/ui/IconTile';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { StatusStrip } from '../../../shared/ui/StatusStrip';
import { Text } from '../../../shared/ui/Text';
import { useHasRoomForRowIcon } from '../../../shared/ui/useHasRoomForRowIcon';
import { ProjectCover } from '../../photos';
import { describeKeyDate, STATUS_BADGES } from '../domain/projectStatus';

interface RenovationCardProps {
  project: Project;
  /** Undefined until the first summary of a new or newly synced project is stored. */
  summary: ProjectSummary | undefined;
  today: string;
}

function ProjectFigures({
  summary,
}: {
  summary: ProjectSummary;
}): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <View>
          <Text variant="footnote" color="mutedForeground">
            Estimate
          </Text>
          <Text variant="figure" isTabular>
            {formatMoney(summary.estimateTotalCents)}
          </Text>
        </View>
        <Text variant="label" isTabular className="pb-0.5">
          {summary.percentComplete}% complete
        </Text>
      </View>
      <ProgressBar fraction={summary.percentComplete / 100} />
    </View>
  );
}

export const RenovationCard = memo(function RenovationCard({
  project,
  summary,
  today,
}: RenovationCardProps): ReactElement {
  const navigation = useRootNavigation();
  const catalogue = useCatalogue();
  const hasRoomForIcon = useHasRoomForRowIcon();
  const group =
    findPropertyType(catalogue, project.propertyTypeId)?.group ?? 'other';
  const { startDate: firstWorkingDate } = calculatePlan({
    project,
    tasks: [],
    changeOrders: [],
    publicHolidays: catalogue.publicHolidays,
  });
  return (
    <Card
      variant="flush"
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    >
      <ProjectCover projectId={project.id} />
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          {hasRoomForIcon ? <IconTile icon={GROUP_ICONS[group]} /> : null}
          <View className="flex-1">
            <Text variant="heading" weight="bold" numberOfLines={2}>
              {project.name}
            </Text>
            <Text variant="footnote" color="mutedForeground">
              {describeProperty(catalogue, project)}
            </Text>
          </View>
          {summary ? <Badge {...STATUS_BADGES[summary.status]} /> : null}
        </View>
        {summary ? <ProjectFigures summary={summary} /> : <FiguresSkeleton />}
      </View>
      {summary ? (
        <StatusStrip
          icon={Flag}
          {...describeKeyDate(firstWorkingDate, summary, today)}
        />
      ) : null}
    </Card>
  );
});
