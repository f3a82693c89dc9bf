import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from './index';

/** Opens the root stack's screens, from a stack screen or a project tab. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
