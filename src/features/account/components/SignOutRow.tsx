import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useSignOut } from '../hooks/useSignOut';
import { useUnsyncedWork } from '../hooks/useUnsyncedWork';

export function SignOutRow(): ReactElement {
  const confirm = useConfirm();
  const signOut = useSignOut();
  const unsyncedWork = useUnsyncedWork();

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
