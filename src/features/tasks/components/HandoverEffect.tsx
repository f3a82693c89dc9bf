import type { ReactElement } from 'react';

import { Banner } from '../../../shared/ui/Banner';
import { HandoverMoveLine } from '../../../shared/ui/HandoverMoveLine';
import type { TaskPreview } from '../domain/previewTask';
import { CYCLE_MESSAGE } from '../domain/taskForm';

interface HandoverEffectProps {
  preview: TaskPreview;
  /** The saved handover date. */
  handoverDate: string;
}

/** What saving would do: move Handover, or nothing because of a cycle. */
export function HandoverEffect({
  preview,
  handoverDate,
}: HandoverEffectProps): ReactElement {
  return preview.hasCycle ? (
    <Banner
      tone="destructive"
      title={CYCLE_MESSAGE}
      message="A task under “Starts after” also waits for this one. Remove it to save."
    />
  ) : (
    <HandoverMoveLine
      currentDate={handoverDate}
      nextDate={preview.handoverDate}
    />
  );
}
