import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { describeUnsyncedWork } from '../../../shared/domain/describeUnsyncedWork';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useSignOut } from '../hooks/useSignOut';

export function SignOutRow(): ReactElement {
  const confirm = useConfirm();
  const signOut = useSignOut();
  const { pendingCount, rejectedCount, pendingPhotoCount } = useSyncStatus();
  const unsyncedWork = describeUnsyncedWork(
    pendingCount + rejectedCount,
    pendingPhotoCount,
  );

  async function confirmSignOut() {
    const isConfirmed =
      unsyncedWork === null ||
      (await confirm({
        title: 'Sign out before syncing?',
        message: `Signing out clears this phone, so you would lose ${unsyncedWork} not yet saved to your account.`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={LogOut} tone="neutral" />}
      title="Sign out"
      isDisabled={signOut.isPending}
      onPress={() => void confirmSignOut()}
    />
  );
}
