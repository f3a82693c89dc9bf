import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SignedInNavigator } from './SignedInNavigator';
import { authScreens } from '../features/auth';
import { useSession } from '../shared/hooks/useSession';
import { ErrorState } from '../shared/ui/ErrorState';
import { Screen } from '../shared/ui/Screen';
import { ScreenScroll } from '../shared/ui/ScreenScroll';
import { useNavigationTheme } from '../shared/ui/theme/useNavigationTheme';

const SignedOutNavigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screens: authScreens,
  }),
);

export function RootNavigator(): ReactElement {
  const session = useSession();
  const theme = useNavigationTheme();

  switch (session.status) {
    case 'loading':
      return <Screen>{null}</Screen>;
    case 'failed':
      return (
        <Screen>
          <ScreenScroll>
            <ErrorState
              title="Can't open your projects"
              message="Check your connection and that your phone has free storage, then try again."
              onRetry={() => void session.retry()}
            />
          </ScreenScroll>
        </Screen>
      );
    case 'signedOut':
      return <SignedOutNavigation theme={theme} />;
    case 'signedIn':
      return <SignedInNavigator key={session.user.id} theme={theme} />;
  }
}
