import { useShareFile } from './useShareFile';
import { useUserSession } from '../../../shared/hooks/useSession';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { showNotice } from '../../../shared/ui/notices';
import { ACCOUNT_DATA_FILE } from '../domain/documents';

interface AccountDataSharing {
  /** Reports a failure, or that the device is offline, with a notice. */
  shareAccountData: () => void;
  isPreparing: boolean;
}

export function useShareAccountData(): AccountDataSharing {
  const { store } = useUserSession();
  const { isOnline } = useSyncStatus();
  const { mutate, isPending } = useShareFile();

  function shareAccountData() {
    if (!isOnline) {
      showNotice('Connect to the internet to export your data', 'info');
    } else if (!isPending) {
      const projectIds = store.listProjects().map(project => project.id);
      mutate(
        { file: ACCOUNT_DATA_FILE, projectIds },
        {
          onError: () =>
            showNotice("Couldn't export your data. Try again.", 'error'),
        },
      );
    }
  }

  return { shareAccountData, isPreparing: isPending };
}
