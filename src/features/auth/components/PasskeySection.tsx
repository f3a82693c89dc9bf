import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { AddPasskeyRow } from './AddPasskeyRow';
import { toCalendarDate } from '../../../shared/domain/calendar/calendarDate';
import { formatShortDate } from '../../../shared/domain/calendar/formatDate';
import { useToday } from '../../../shared/hooks/useToday';
import { Banner } from '../../../shared/ui/Banner';
import { IconButton } from '../../../shared/ui/IconButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { SkeletonState } from '../../../shared/ui/Skeleton';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useCanUsePasskeys } from '../hooks/useCanUsePasskeys';
import {
  usePasskeys,
  useRemovePasskey,
  type PasskeySummary,
} from '../hooks/usePasskeys';

/** Lists, adds and removes the user's passkeys. Renders nothing where passkeys are unavailable. */
export function PasskeySection(): ReactElement | null {
  return useCanUsePasskeys() ? (
    <>
      <SectionHeader title="Passkeys" variant="overline" />
      <PasskeyList />
    </>
  ) : null;
}

function describePasskey(
  { createdAt, lastUsedAt }: PasskeySummary,
  today: string,
): string {
  const formatInstant = (instant: string) =>
    formatShortDate(toCalendarDate(new Date(instant)), today);
  const usage = lastUsedAt
    ? `Last used ${formatInstant(lastUsedAt)}`
    : 'Not used yet';
  return `Added ${formatInstant(createdAt)} · ${usage}`;
}

function PasskeyList() {
  const { data: passkeys, isFetching, refetch } = usePasskeys();
  const removePasskey = useRemovePasskey();
  const confirm = useConfirm();
  const today = useToday();

  async function confirmRemoval(passkey: PasskeySummary) {
    const isConfirmed = await confirm({
      title: 'Remove this passkey?',
      message: `The passkey from ${passkey.name} will stop working. You can still sign in with an e-mailed code.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removePasskey.mutate(passkey.id);
    }
  }

  if (!passkeys) {
    return isFetching ? (
      <SkeletonState rowCount={1} />
    ) : (
      <Banner
        tone="warning"
        message="Can't load your passkeys right now."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <ListCard>
      {passkeys.map(passkey => (
        <ListRow
          key={passkey.id}
          leading={<IconTile icon={KeyRound} tone="neutral" />}
          title={passkey.name}
          subtitle={describePasskey(passkey, today)}
          accessory={
            <IconButton
              icon={Trash2}
              label={`Remove the passkey from ${passkey.name}`}
              variant="muted"
              isDisabled={removePasskey.isPending}
              onPress={() => void confirmRemoval(passkey)}
            />
          }
        />
      ))}
      <AddPasskeyRow
        leading={<IconTile icon={Plus} />}
        isFirstPasskey={passkeys.length === 0}
      />
    </ListCard>
  );
}
