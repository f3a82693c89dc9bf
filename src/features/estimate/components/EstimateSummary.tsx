import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RateUpdateBanner } from './RateUpdateBanner';
import { TierControl } from './TierControl';
import { TotalCard } from './TotalCard';
import {
  findPropertyType,
  getCategoryName,
} from '../../../shared/domain/estimate/catalogueLookup';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useProject } from '../../../shared/hooks/useProject';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { useSetAsBudget } from '../hooks/useSetAsBudget';

/** The total, the actions on the whole estimate, and what qualifies the total. */
export function EstimateSummary({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useRootNavigation();
  const project = useProject(projectId);
  const estimate = useEstimate(projectId);
  const catalogue = useCatalogue();
  const writer = useRecordWriter();
  const runWrite = useWriteAction();
  const setAsBudget = useSetAsBudget(projectId);
  const unpricedNames = estimate.categories
    .filter(category => category.lines.length === 0)
    .map(category => getCategoryName(catalogue, category.categoryId));

  return (
    <>
      <TotalCard estimate={estimate} />
      <TierControl
        tier={project.tier}
        totalCents={estimate.tierTotalCents}
        onChange={tier =>
          runWrite(() =>
            writer.update('project', projectId, projectId, { tier }),
          )
        }
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Edit scope"
          icon={SlidersHorizontal}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => navigation.navigate('EditScope', { projectId })}
        />
        <Button
          label="Set as budget"
          icon={Target}
          variant="secondary"
          size="small"
          className="grow"
          onPress={setAsBudget}
        />
      </View>
      <RateUpdateBanner projectId={projectId} />
      {unpricedNames.length > 0 ? (
        <Banner
          tone="warning"
          title="Some work is not in this total"
          message={`We have no rates for this property type for: ${unpricedNames.join(', ')}.`}
        />
      ) : null}
      {findPropertyType(catalogue, project.propertyTypeId)?.isExtrapolated ? (
        <Banner message="These figures are extrapolated from other homes: few prices are published for this property type." />
      ) : null}
    </>
  );
}
