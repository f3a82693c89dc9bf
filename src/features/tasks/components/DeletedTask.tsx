import type { ReactElement } from 'react';

import { EmptyState } from '../../../shared/ui/EmptyState';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';

export function DeletedTask({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  return (
    <Screen title="Task" onBack={onClose}>
      <ScreenScroll>
        <EmptyState
          illustration="search"
          title="This task was deleted"
          message="It may have been deleted on another device."
          action={{ label: 'Go back', onPress: onClose }}
        />
      </ScreenScroll>
    </Screen>
  );
}
