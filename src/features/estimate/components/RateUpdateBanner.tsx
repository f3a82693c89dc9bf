import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, type ReactElement } from 'react';

import { calculateEstimate } from '../../../shared/domain/estimate/calculateEstimate';
import {
  applyRateUpdates,
  findRateUpdates,
  type RateUpdates,
} from '../../../shared/domain/estimate/findRateUpdates';
import { formatCount } from '../../../shared/domain/formatCount';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useProject } from '../../../shared/hooks/useProject';
import { useRecords } from '../../../shared/hooks/useRecords';
import { Banner } from '../../../shared/ui/Banner';
import { showNotice } from '../../../shared/ui/notices';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { describeTotalChange } from '../domain/describeTotalChange';
import { toGeneratedLineEdits, toLineUpdateEdit } from '../domain/lineEdits';
import { useLineWriter } from '../hooks/useLineWriter';

/** Offers the catalogue's latest rates when the saved lines differ from them. */
export function RateUpdateBanner({
  projectId,
}: {
  projectId: string;
}): ReactElement | null {
  const project = useProject(projectId);
  const lines = useRecords('estimateLine', projectId);
  const catalogue = useCatalogue();
  const { totalCents } = useEstimate(projectId);
  const writeLines = useLineWriter(projectId);
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const rateUpdates = useMemo(
    () => findRateUpdates(project, lines, catalogue.benchmarks),
    [project, lines, catalogue],
  );

  async function updateRates(updates: RateUpdates) {
    const nextEstimate = calculateEstimate({
      project,
      lines: applyRateUpdates(lines, updates),
      catalogue,
    });
    const isConfirmed = await confirm({
      title: 'Update to latest rates?',
      message: `${describeTotalChange(totalCents, nextEstimate.totalCents)}. Your own rates, quantities and items are kept.`,
      confirmLabel: 'Update',
    });
    if (isConfirmed) {
      await writeLines([
        ...toGeneratedLineEdits(updates.created),
        ...updates.updated.map(({ id, fields }) =>
          toLineUpdateEdit(id, fields),
        ),
      ]);
      showNotice('Rates updated');
    }
  }

  if (rateUpdates === null) {
    return null;
  }
  const lineCount = rateUpdates.created.length + rateUpdates.updated.length;
  return (
    <Banner
      icon={RefreshCw}
      title="Update to latest rates"
      message={`Our rates have changed for ${formatCount(lineCount, 'item')}.`}
      onPress={() => runWrite(() => updateRates(rateUpdates))}
    />
  );
}
