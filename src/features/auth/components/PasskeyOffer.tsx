import KeyRound from 'lucide-react-native/icons/key-round';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { AddPasskeyRow } from './AddPasskeyRow';
import { Card } from '../../../shared/ui/Card';
import { IconButton } from '../../../shared/ui/IconButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { useCanUsePasskeys } from '../hooks/useCanUsePasskeys';
import { useOfferDismissal } from '../hooks/useOfferDismissal';
import { usePasskeys } from '../hooks/usePasskeys';

/** Offers a passkey to a user who has none, until they dismiss it. Otherwise renders nothing. */
export function PasskeyOffer(): ReactElement | null {
  const canUsePasskeys = useCanUsePasskeys();
  const { shouldShowOffer, dismissOffer } = useOfferDismissal();
  return canUsePasskeys && shouldShowOffer ? (
    <OfferCard onDismiss={dismissOffer} />
  ) : null;
}

function OfferCard({ onDismiss }: { onDismiss: () => void }) {
  const { data: passkeys } = usePasskeys();
  if (passkeys?.length !== 0) {
    return null;
  }
  return (
    <Card variant="flush">
      <AddPasskeyRow
        leading={<IconTile icon={KeyRound} />}
        isFirstPasskey
        accessory={
          <IconButton
            icon={X}
            label="Not now"
            variant="muted"
            onPress={onDismiss}
          />
        }
      />
    </Card>
  );
}
