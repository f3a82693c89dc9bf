import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '../../../shared/application/api/ApiError';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useServices } from '../../../shared/hooks/useServices';
import { useApiClient } from '../../../shared/hooks/useSession';
import type { GuideArticle } from '../domain/guide';

const GUIDE_KEY = 'guide';

export interface GuideState {
  /** Null while the device has no copy. */
  articles: GuideArticle[] | null;
  isLoading: boolean;
  retry: () => void;
}

/** Returns the device's copy of the guide, and downloads a new one once per session. */
export function useGuide(): GuideState {
  const { keyValueStore } = useServices();
  const apiClient = useApiClient();
  const stored = useQuery({
    queryKey: [GUIDE_KEY, 'stored'],
    queryFn: async () => {
      const json = await keyValueStore.getItem(GUIDE_KEY);
      return json ? (JSON.parse(json) as GuideArticle[]) : null;
    },
  });
  const downloaded = useQuery({
    queryKey: [GUIDE_KEY, 'downloaded'],
    enabled: useIsOnline(),
    queryFn: async () => {
      const { articles } = unwrapResponse(
        await apiClient.GET('/assistant/guide'),
      );
      await keyValueStore.setMany({ [GUIDE_KEY]: JSON.stringify(articles) });
      return articles;
    },
  });
  return {
    articles: downloaded.data ?? stored.data ?? null,
    isLoading: stored.isFetching || downloaded.isFetching,
    retry: () => void downloaded.refetch(),
  };
}
