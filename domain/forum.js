import { sortItems } from '../utils/collections';

export const MAX_TITLE_LENGTH = 150;
export const MAX_BODY_LENGTH = 5000;

export const REPORT_REASONS = [
  { id: 'spam', label: 'Spam or advertising', icon: 'megaphone-outline' },
  { id: 'abuse', label: 'Abusive or offensive', icon: 'sad-outline' },
  { id: 'unsafe', label: 'Dangerous advice', icon: 'warning-outline' },
  { id: 'privacy', label: 'Someone’s private details', icon: 'lock-closed-outline' },
  { id: 'other', label: 'Something else', icon: 'flag-outline' },
];

/** The user's own copy wins, because it holds unsent edits and exists even when hidden. */
function overlayOwnPosts(serverPosts, ownPosts, blockedUserIds) {
  const blockedIds = new Set(blockedUserIds);
  const postsById = new Map([...serverPosts, ...ownPosts].map((post) => [post.id, post]));
  return [...postsById.values()].filter((post) => !blockedIds.has(post.authorId));
}

/**
 * The forum's threads, newest first. `serverThreads` are the loaded pages, which include a deleted
 * thread only if it has replies. Until `isComplete`, an own thread older than those pages is left
 * for a later page, unless it is in `unsyncedIds`.
 */
export function mergeThreads({ serverThreads, isComplete, ownPosts, unsyncedIds, blockedUserIds }) {
  const oldestTime = isComplete ? 0 : (serverThreads.at(-1)?.postedAt ?? 0);
  const ownThreads = ownPosts.filter(
    (post) =>
      post.threadId === null && (post.postedAt >= oldestTime || unsyncedIds.includes(post.id)),
  );
  const tombstoneIds = new Set(serverThreads.filter((post) => post.deleted).map(({ id }) => id));
  const threads = overlayOwnPosts(serverThreads, ownThreads, blockedUserIds).filter(
    (post) => !post.deleted || tombstoneIds.has(post.id),
  );
  return sortItems(threads, (post) => -post.postedAt);
}

/** The replies of `threadId`, oldest first. */
export function mergeReplies({ threadId, serverReplies, ownPosts, blockedUserIds }) {
  const ownReplies = ownPosts.filter((post) => post.threadId === threadId);
  const replies = overlayOwnPosts(serverReplies, ownReplies, blockedUserIds).filter(
    (post) => !post.deleted,
  );
  return sortItems(replies, (post) => post.postedAt);
}
