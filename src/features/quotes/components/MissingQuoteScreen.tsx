import type { ReactElement } from 'react';

import { EmptyState } from '../../../shared/ui/EmptyState';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';

export function MissingQuoteScreen(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen title="Quote">
      <ScreenScroll>
        <EmptyState
          illustration="quotes"
          title="This quote has been removed"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScreenScroll>
    </Screen>
  );
}
