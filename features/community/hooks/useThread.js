import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { mergeReplies } from '../../../domain/forum';
import { useServices } from '../../../hooks/useServices';
import { useIsOffline } from '../../../hooks/useSyncStatus';
import { getListQueryKey } from './useCachedList';
import { useBlockedUserIds, useOwnPosts } from './useForumRecords';

const REPLY_PAGE_SIZE = 50;

function getStatus({ hasFailed, replyPage, isOffline }) {
  if (hasFailed) return 'failed';
  if (replyPage) return 'loaded';
  return isOffline ? 'offline' : 'loading';
}

/**
 * Listens to the thread that `listedPost` starts. `firstPost` is null once it is hidden or removed.
 * `replies` has the shape of `useCachedList`.
 */
export function useThread(listedPost) {
  const threadId = listedPost.id;
  const { backend, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const ownPosts = useOwnPosts();
  const blockedUserIds = useBlockedUserIds();
  const [serverPost, setServerPost] = useState(listedPost);
  const [replyPage, setReplyPage] = useState(null);
  const [replyLimit, setReplyLimit] = useState(REPLY_PAGE_SIZE);
  const [hasFailed, setHasFailed] = useState(false);
  const ownPost = ownPosts.find((post) => post.id === threadId);

  const handleError = useEffectEvent((error) => {
    crashReporter.reportError(error);
    setHasFailed(true);
  });

  const handlePost = useEffectEvent((post) => {
    setServerPost(post);
    const isListOutdated = !ownPost && post?.serverUpdatedAt !== listedPost.serverUpdatedAt;
    if (isListOutdated) queryClient.invalidateQueries({ queryKey: getListQueryKey('threads') });
  });

  // A listener that has failed is finished, so clearing `hasFailed` subscribes again.
  useEffect(() => {
    if (hasFailed) return undefined;
    return backend.community.listenToPost(
      threadId,
      (post) => handlePost(post),
      (error) => handleError(error),
    );
  }, [backend, threadId, hasFailed]);

  useEffect(() => {
    if (hasFailed) return undefined;
    return backend.community.listenToReplies(
      { threadId, replyLimit },
      (page) => setReplyPage({ ...page, replyLimit }),
      (error) => handleError(error),
    );
  }, [backend, threadId, replyLimit, hasFailed]);

  const items = useMemo(
    () =>
      mergeReplies({ threadId, serverReplies: replyPage?.items ?? [], ownPosts, blockedUserIds }),
    [threadId, replyPage, ownPosts, blockedUserIds],
  );
  const canLoadMore = Boolean(replyPage?.nextCursor) && !isOffline;

  return {
    firstPost: ownPost ?? serverPost,
    replies: {
      items,
      status: getStatus({ hasFailed, replyPage, isOffline }),
      isComplete: replyPage?.nextCursor === null,
      canLoadMore,
      isLoadingMore: canLoadMore && replyPage.replyLimit < replyLimit,
      loadMore: () => canLoadMore && setReplyLimit(replyPage.replyLimit + REPLY_PAGE_SIZE),
      refresh: () => setHasFailed(false),
    },
  };
}
