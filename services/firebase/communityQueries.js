// A query is data: `{ path, filters, orderBy, limit }`. Rules are not filters, so every query of
// other users' posts must ask for `hidden == false`.

const THREAD_PAGE_SIZE = 20;
const NEWS_PAGE_SIZE = 30;
const MAX_LEARNING_ARTICLE_COUNT = 200;

const IS_VISIBLE = ['hidden', '==', false];

export const THREADS_QUERY = {
  path: 'forumPosts',
  filters: [IS_VISIBLE, ['threadId', '==', null]],
  orderBy: ['postedAt', 'desc'],
  limit: THREAD_PAGE_SIZE,
};

export const createRepliesQuery = (threadId, limit) => ({
  path: 'forumPosts',
  filters: [IS_VISIBLE, ['threadId', '==', threadId], ['deleted', '==', false]],
  orderBy: ['postedAt', 'asc'],
  limit,
});

export const createAuthorPostQuery = (authorId) => ({
  path: 'forumPosts',
  filters: [IS_VISIBLE, ['authorId', '==', authorId]],
  limit: 1,
});

const createArticlesQuery = (kind, limit) => ({
  path: 'articles',
  filters: [['kind', '==', kind]],
  orderBy: ['publishedAt', 'desc'],
  limit,
});

export const NEWS_QUERY = createArticlesQuery('news', NEWS_PAGE_SIZE);

// One page, because the Learning hub groups and searches on the device.
export const LEARNING_QUERY = createArticlesQuery('learning', MAX_LEARNING_ARTICLE_COUNT);
