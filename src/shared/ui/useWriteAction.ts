import { useCallback, useRef } from 'react';

import { showNotice } from './notices';
import { getWriteErrorMessage } from '../application/store/recordLimits';

/**
 * Returns a function that runs a write outside a form, such as a deletion.
 * It shows a failure as a notice, and ignores calls while one is running.
 */
export function useWriteAction(): (action: () => Promise<unknown>) => void {
  const isRunningRef = useRef(false);
  return useCallback(action => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    void action()
      .catch((error: unknown) =>
        showNotice(getWriteErrorMessage(error), 'error'),
      )
      .finally(() => {
        isRunningRef.current = false;
      });
  }, []);
}
