import type { ReactElement } from 'react';

import { RootNavigator } from './RootNavigator';
import { PhotosProvider } from '../features/photos';
import type { Services } from '../shared/application/ports/Services';
import { SessionProvider } from '../shared/hooks/SessionProvider';
import { ServicesContext } from '../shared/hooks/useServices';
import { UiProvider } from '../shared/ui/UiProvider';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <UiProvider>
        <SessionProvider>
          <PhotosProvider>
            <RootNavigator />
          </PhotosProvider>
        </SessionProvider>
      </UiProvider>
    </ServicesContext>
  );
}
