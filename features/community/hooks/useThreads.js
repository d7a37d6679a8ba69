import { useMemo } from 'react';
import { mergeThreads } from '../../../domain/forum';
import { selectSyncState, selectTable } from '../../../domain/records/selectors';
import { useSelector } from '../../../hooks/useRecords';
import { useCachedList } from './useCachedList';
import { useBlockedUserIds, useOwnPosts } from './useForumRecords';

function selectUnsyncedPostIds(state) {
  const postIds = Object.keys(selectTable(state, 'forumPosts'));
  return postIds.filter((id) => selectSyncState(state, 'forumPosts', id));
}

/** As `useCachedList`, with the user's own threads merged in and blocked authors left out. */
export function useThreads() {
  const list = useCachedList('threads');
  const { items: serverThreads, isComplete } = list;
  const ownPosts = useOwnPosts();
  const unsyncedIds = useSelector(selectUnsyncedPostIds);
  const blockedUserIds = useBlockedUserIds();
  const items = useMemo(
    () => mergeThreads({ serverThreads, isComplete, ownPosts, unsyncedIds, blockedUserIds }),
    [serverThreads, isComplete, ownPosts, unsyncedIds, blockedUserIds],
  );
  return { ...list, items };
}
