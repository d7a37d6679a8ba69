import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import {
  createAuthorPostQuery,
  createRepliesQuery,
  LEARNING_QUERY,
  NEWS_QUERY,
  THREADS_QUERY,
} from './communityQueries';
import { toRecord } from './toRecord';

// Without it, the server's confirmation of a cached result is never delivered.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Reads the forum and the articles. Posts and reports are written through the outbox. */
export function createCommunityClient(firestore) {
  function buildQuery(definition, cursor) {
    const constraints = definition.filters.map((filter) => where(...filter));
    if (definition.orderBy) constraints.push(orderBy(...definition.orderBy));
    if (cursor) constraints.push(startAfter(cursor));
    return query(collection(firestore, definition.path), ...constraints, limit(definition.limit));
  }

  /** `nextCursor` is opaque, and null on the last page. */
  function toPage({ docs }, definition) {
    return {
      // The local store already has the user's unconfirmed posts.
      items: docs.filter((document) => !document.metadata.hasPendingWrites).map(toRecord),
      nextCursor: docs.length === definition.limit ? docs.at(-1) : null,
    };
  }

  async function fetchPage(definition, cursor) {
    return toPage(await getDocsFromServer(buildQuery(definition, cursor)), definition);
  }

  async function isThreadListed(thread) {
    if (!thread.deleted) return true;
    const { items } = await fetchPage(createRepliesQuery(thread.id, 1));
    return items.length > 0;
  }

  /** A deleted thread is included only while it has replies. */
  async function fetchThreadPage(cursor) {
    const { items, nextCursor } = await fetchPage(THREADS_QUERY, cursor);
    const isListed = await Promise.all(items.map(isThreadListed));
    return { items: items.filter((_, index) => isListed[index]), nextCursor };
  }

  // A cached snapshot may be empty only because the phone is offline.
  function listenToServer(target, onSnapshotReceived, onError) {
    const handleSnapshot = (snapshot) => {
      if (!snapshot.metadata.fromCache) onSnapshotReceived(snapshot);
    };
    return onSnapshot(target, LISTEN_OPTIONS, handleSnapshot, onError);
  }

  /** `onNext` receives null for a post that is missing or hidden. Returns `unsubscribe`. */
  function listenToPost(postId, onNext, onError) {
    return listenToServer(
      doc(firestore, 'forumPosts', postId),
      (snapshot) => onNext(snapshot.exists() ? toRecord(snapshot) : null),
      (error) => (error.code === 'permission-denied' ? onNext(null) : onError(error)),
    );
  }

  /** `onNext` receives a page of the first `replyLimit` replies. Returns `unsubscribe`. */
  function listenToReplies({ threadId, replyLimit }, onNext, onError) {
    const definition = createRepliesQuery(threadId, replyLimit);
    const handleSnapshot = (snapshot) => onNext(toPage(snapshot, definition));
    return listenToServer(buildQuery(definition), handleSnapshot, onError);
  }

  /** Resolves to null when `authorId` has no visible post. */
  async function fetchAuthorName(authorId) {
    const { items } = await fetchPage(createAuthorPostQuery(authorId));
    return items[0]?.authorName ?? null;
  }

  return {
    fetchThreadPage,
    fetchNewsPage: (cursor) => fetchPage(NEWS_QUERY, cursor),
    fetchLearningPage: (cursor) => fetchPage(LEARNING_QUERY, cursor),
    fetchAuthorName,
    listenToPost,
    listenToReplies,
  };
}
