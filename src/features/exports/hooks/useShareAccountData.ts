import { useShareFile } from './useShareFile';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useProjects } from '../../../shared/hooks/useProjects';
import { showNotice } from '../../../shared/ui/notices';
import { ACCOUNT_DATA_FILE } from '../domain/documents';

export interface AccountDataSharing {
  /** Reports a failure, or that the device is offline, with a notice. */
  shareAccountData: () => void;
  isPreparing: boolean;
}

export function useShareAccountData(): AccountDataSharing {
  const projects = useProjects();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useShareFile();

  function shareAccountData() {
    if (!isOnline) {
      showNotice('Connect to the internet to export your data', 'info');
    } else if (!isPending) {
      const projectIds = projects.map(project => project.id);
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
