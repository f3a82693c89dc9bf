/** The screen benchmarks' baseline: the app's shell around a plain list, with no records and no features. */
import './previewStyles';

import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { browserServices } from './browserServices';
import { SessionProvider } from '../src/shared/hooks/SessionProvider';
import { ServicesContext } from '../src/shared/hooks/useServices';
import { ListRow } from '../src/shared/ui/ListRow';
import { Screen } from '../src/shared/ui/Screen';
import { ScreenList } from '../src/shared/ui/ScreenList';
import { UiProvider } from '../src/shared/ui/UiProvider';

const ROWS = Array.from({ length: 20 }, (_, index) => `Row ${index + 1}`);

const signedOutServices = {
  ...browserServices,
  tokenStore: { ...browserServices.tokenStore, readToken: async () => null },
};

function BaselineScreen(): ReactElement {
  return (
    <Screen title="Baseline" variant="large" shouldShowSyncStatus={false}>
      <ScreenList
        data={ROWS}
        renderItem={({ item }) => (
          <ListRow title={item} subtitle="A plain row" />
        )}
      />
    </Screen>
  );
}

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screens: { Baseline: BaselineScreen },
  }),
);

createRoot(document.getElementById('root')!).render(
  <ServicesContext value={signedOutServices}>
    <UiProvider>
      <SessionProvider>
        <Navigation />
      </SessionProvider>
    </UiProvider>
  </ServicesContext>,
);
