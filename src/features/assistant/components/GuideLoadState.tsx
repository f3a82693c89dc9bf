import type { ReactElement } from 'react';

import { ErrorState } from '../../../shared/ui/ErrorState';
import { SkeletonState } from '../../../shared/ui/Skeleton';
import type { GuideState } from '../hooks/useGuide';

/** Shown while the device has no copy of the guide. */
export function GuideLoadState({ guide }: { guide: GuideState }): ReactElement {
  return guide.isLoading ? (
    <SkeletonState rowCount={6} />
  ) : (
    <ErrorState
      title="Can't load the guide"
      message="Connect once to download it. After that it works offline."
      onRetry={guide.retry}
    />
  );
}
