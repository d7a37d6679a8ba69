import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useWorkspace } from '../../../hooks/useSession';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { readCachedList, writeCachedList } from '../services/listCache';

const STALE_TIME_MS = 120000;

// The client is looked up on each call, because the backend replaces one that has failed.
const PAGE_FETCHERS = {
  threads: (client, cursor) => client.fetchThreadPage(cursor),
  news: (client, cursor) => client.fetchNewsPage(cursor),
  learning: (client, cursor) => client.fetchLearningPage(cursor),
};

export const getListQueryKey = (listName) => ['communityList', listName];

function getStatus({ isOffline, isReadingCache, query }) {
  if (query.data) return query.isRefetchError && !isOffline ? 'failed' : 'loaded';
  if (isReadingCache) return 'loading';
  if (isOffline) return 'offline';
  return query.isError ? 'failed' : 'loading';
}

/**
 * A server-paged list whose first page is saved for offline reading. `listName` is a key of
 * PAGE_FETCHERS. `status` is 'loading', 'offline', 'failed' or 'loaded'.
 */
export function useCachedList(listName) {
  const { storage, services } = useWorkspace();
  const { reportError } = services.crashReporter;
  const { isLive, isOffline } = useSyncStatus(({ isLive, isOffline }) => ({ isLive, isOffline }));
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const queryKey = getListQueryKey(listName);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function fetchAndSavePage({ pageParam: cursor }) {
    try {
      const page = await PAGE_FETCHERS[listName](services.backend.community, cursor);
      // A full disk must not hide a page that has arrived.
      if (!cursor) writeCachedList(storage, listName, page.items).catch(reportError);
      return page;
    } catch (error) {
      if (error.code !== 'unavailable') reportError(error);
      throw error;
    }
  }

  const cache = useQuery({
    queryKey: ['communityCache', listName],
    queryFn: () => readCachedList(storage, listName),
    staleTime: Infinity,
  });
  const query = useInfiniteQuery({
    queryKey,
    queryFn: fetchAndSavePage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: STALE_TIME_MS,
    // Becoming enabled refetches a stale list: on reconnect, on foreground and on return to the tab.
    enabled: isLive && isFocused,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => page.items) ?? cache.data ?? [],
    [query.data, cache.data],
  );

  async function refresh() {
    setIsRefreshing(true);
    // A refetch reads every loaded page again, so keep only the first.
    queryClient.setQueryData(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
    );
    await query.refetch();
    setIsRefreshing(false);
  }

  const canLoadMore = query.hasNextPage && !isOffline;
  return {
    items,
    status: getStatus({ isOffline, isReadingCache: cache.isPending, query }),
    isComplete: Boolean(query.data) && !query.hasNextPage,
    canLoadMore,
    isLoadingMore: query.isFetchingNextPage,
    hasLoadMoreFailed: query.isFetchNextPageError,
    loadMore: () => canLoadMore && query.fetchNextPage({ cancelRefetch: false }),
    isRefreshing,
    refresh,
  };
}
