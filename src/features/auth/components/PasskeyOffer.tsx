import KeyRound from 'lucide-react-native/icons/key-round';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Card } from '../../../shared/ui/Card';
import { IconButton } from '../../../shared/ui/IconButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { useCanUsePasskeys } from '../hooks/useCanUsePasskeys';
import { useOfferDismissal } from '../hooks/useOfferDismissal';
import { useAddPasskey, usePasskeys } from '../hooks/usePasskeys';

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
  const addPasskey = useAddPasskey();
  if (passkeys?.length !== 0) {
    return null;
  }
  return (
    <Card variant="flush">
      <ListRow
        leading={<IconTile icon={KeyRound} />}
        title="Add a passkey"
        titleColor="primaryText"
        subtitle="Sign in with your face or fingerprint instead of a code."
        isDisabled={addPasskey.isPending}
        onPress={() => addPasskey.mutate()}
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
