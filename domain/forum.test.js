import { buildPost } from '../tests/support/buildPost';
import { mergeReplies, mergeThreads } from './forum';

const listIds = (posts) => posts.map((post) => post.id);

describe('mergeThreads', () => {
  const newer = buildPost({ id: 'newer', postedAt: 300 });
  const older = buildPost({ id: 'older', postedAt: 100, authorId: 'author-2' });
  const merge = (options) =>
    mergeThreads({
      serverThreads: [newer, older],
      isComplete: false,
      ownPosts: [],
      unsyncedIds: [],
      blockedUserIds: [],
      ...options,
    });

  test('places an own thread that the server did not list by its time', () => {
    const ownPosts = [buildPost({ id: 'own', postedAt: 200, hidden: true })];
    expect(listIds(merge({ ownPosts }))).toEqual(['newer', 'own', 'older']);
  });

  test('prefers an unsent edit to the server’s copy', () => {
    const edited = { ...newer, body: 'Edited' };
    expect(merge({ ownPosts: [edited] })).toEqual([edited, older]);
  });

  test.each([
    ['waits for its page', {}, false],
    ['is listed once every page is loaded', { isComplete: true }, true],
    ['is listed while it is unsynced', { unsyncedIds: ['own'] }, true],
  ])('an own thread older than the loaded pages %s', (_, options, expected) => {
    const ownPosts = [buildPost({ id: 'own', postedAt: 50 })];
    expect(listIds(merge({ ownPosts, ...options })).includes('own')).toBe(expected);
  });

  test('leaves out own replies', () => {
    expect(merge({ ownPosts: [buildPost({ threadId: 'newer' })] })).toEqual([newer, older]);
  });

  test('drops a thread as soon as its author deletes it', () => {
    expect(merge({ ownPosts: [{ ...newer, deleted: true }] })).toEqual([older]);
  });

  test('keeps a deleted thread that the server listed for its replies', () => {
    const tombstone = { ...newer, deleted: true };
    expect(merge({ serverThreads: [tombstone], ownPosts: [tombstone] })).toEqual([tombstone]);
  });

  test('leaves out a blocked author', () => {
    expect(merge({ blockedUserIds: ['author-2'] })).toEqual([newer]);
  });
});

describe('mergeReplies', () => {
  const reply = buildPost({ id: 'reply', threadId: 'thread', postedAt: 200 });
  const merge = (options) =>
    mergeReplies({
      threadId: 'thread',
      serverReplies: [reply],
      ownPosts: [],
      blockedUserIds: [],
      ...options,
    });

  test('adds the user’s replies to this thread, oldest first', () => {
    const ownPosts = [
      buildPost({ id: 'later', threadId: 'thread', postedAt: 300 }),
      buildPost({ id: 'earlier', threadId: 'thread', postedAt: 100 }),
      buildPost({ id: 'elsewhere', threadId: 'other-thread' }),
    ];
    expect(listIds(merge({ ownPosts }))).toEqual(['earlier', 'reply', 'later']);
  });

  test('drops a reply as soon as its author deletes it', () => {
    expect(merge({ ownPosts: [{ ...reply, deleted: true }] })).toEqual([]);
  });

  test('leaves out a blocked author', () => {
    expect(merge({ blockedUserIds: [reply.authorId] })).toEqual([]);
  });
});
