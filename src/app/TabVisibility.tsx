import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { type Visibility, VisibilityContext } from '../shared/hooks/visibility';

/** The selected tab counts as visible under a form too, so it is current when the form closes. */
export function TabVisibility({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const visibility = useMemo<Visibility>(
    () => ({
      isVisible() {
        const state = navigation.getState();
        return state?.routes[state.index]?.key === key;
      },
      subscribe: listener => navigation.addListener('focus', listener),
    }),
    [navigation, key],
  );
  return <VisibilityContext value={visibility}>{children}</VisibilityContext>;
}
