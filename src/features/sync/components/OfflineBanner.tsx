import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Banner } from '../../../shared/ui/Banner';

/** For an action that needs a connection. `message` names the action. */
export function OfflineBanner({ message }: { message: string }): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title="You're offline"
      message={message}
    />
  );
}
