import { useNavigation } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { selectRecords } from '../../../domain/records/selectors';
import { memberRoutes } from '../../../navigation/routes/communityRoutes';
import CommunityScreen from '../../../screens/CommunityScreen';
import { registerCleanup } from '../../../tests/support/cleanup';
import { OWNER_ID } from '../../../tests/support/createLocalWorkspace';
import { buildPost } from '../../../tests/support/buildPost';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { fillField, pressControl } from '../../../tests/support/userActions';
import { acceptGuidelines, createPost } from '../services/forumCommands';

const THREAD = buildPost({ title: 'Mist coat', body: 'How long to wait?' });
const GUIDE = {
  id: 'guide',
  kind: 'learning',
  topic: 'Plumbing',
  title: 'Drain falls',
  summary: 'Short.',
  blocks: [{ type: 'paragraph', text: 'Measure to the invert.' }],
};
const STORY = {
  ...GUIDE,
  id: 'story',
  kind: 'news',
  title: 'Copper prices',
  blocks: [],
  url: 'https://example.com/copper',
  publishedAt: 1,
};
const UNAVAILABLE = Object.assign(new Error('unavailable'), { code: 'unavailable' });

const toPage = (items, nextCursor = null) => ({ items, nextCursor });

let community;
let workspace;

const setOffline = (isOffline) => workspace.sync.status.setState({ isOffline, isLive: !isOffline });
const listRecords = (collection) => selectRecords(workspace.store.getState(), collection);
const CommunityTab = () => <CommunityScreen navigation={useNavigation()} />;

async function renderCommunity() {
  await renderWithWorkspace(<CommunityTab />, workspace, memberRoutes);
  // Closing the workspace changes its sync status, which must not reach a mounted screen.
  registerCleanup(screen.unmount);
}

beforeEach(async () => {
  community = {
    fetchThreadPage: jest.fn(async () => toPage([THREAD])),
    fetchNewsPage: jest.fn(async () => toPage([STORY])),
    fetchLearningPage: jest.fn(async () => toPage([GUIDE])),
    listenToPost: jest.fn(() => jest.fn()),
    listenToReplies: jest.fn(() => jest.fn()),
  };
  workspace = await createComponentWorkspace({ backend: { community } });
  setOffline(false);
});

describe('forum list', () => {
  test('opening it requests only the first page', async () => {
    // The mocked layout makes a card a third of its real height.
    const threads = Array.from({ length: 60 }, () => buildPost());
    community.fetchThreadPage.mockResolvedValue(toPage(threads, 'cursor'));

    await renderCommunity();

    await screen.findByRole('button', { name: 'Show more' });
    expect(community.fetchThreadPage.mock.calls).toEqual([[null]]);
  });

  test('reaching the end requests the next page', async () => {
    community.fetchThreadPage.mockResolvedValueOnce(toPage([buildPost()], 'cursor'));

    await renderCommunity();

    expect(await screen.findByText(THREAD.title)).toBeOnTheScreen();
    expect(community.fetchThreadPage).toHaveBeenLastCalledWith('cursor');
  });

  test('Retry loads it after a failure', async () => {
    community.fetchThreadPage.mockRejectedValueOnce(UNAVAILABLE);
    await renderCommunity();

    await pressControl('Retry');

    expect(await screen.findByText(THREAD.title)).toBeOnTheScreen();
  });

  test('it loads by itself on reconnect', async () => {
    setOffline(true);
    await renderCommunity();
    await screen.findByText('Get back online to load the forum.');

    act(() => setOffline(false));

    expect(await screen.findByText(THREAD.title)).toBeOnTheScreen();
  });

  test('an author sees that their post was hidden', async () => {
    await workspace.receiveRecords('forumPosts', [buildPost({ authorId: OWNER_ID, hidden: true })]);

    await renderCommunity();

    expect(await screen.findByText(/Only you can see it/)).toBeOnTheScreen();
  });
});

describe('own posts', () => {
  test('a post written offline shows as pending', async () => {
    setOffline(true);
    await renderCommunity();

    await pressControl('New post');
    await pressControl('I agree');
    await fillField('Your post', 'Which disc?');
    await pressControl('Post');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('Which disc?')).toBeOnTheScreen();
  });

  test('the counter follows the body', async () => {
    await acceptGuidelines(workspace);
    await renderCommunity();
    await pressControl('New post');

    await fillField('Your post', 'Hello');

    expect(screen.getByText('5 / 5,000')).toBeOnTheScreen();
  });

  test('an edit shows in the list', async () => {
    await acceptGuidelines(workspace);
    await createPost(workspace, { body: 'Frist draft' });
    await renderCommunity();

    await pressControl('Options for post by Robin Ashby');
    await pressControl('Edit');
    await fillField('Your post', 'First draft');
    await pressControl('Save');

    expect(await screen.findByText('First draft')).toBeOnTheScreen();
  });

  test('a reply is edited from its thread', async () => {
    await createPost(workspace, { threadId: THREAD.id, body: 'Two weeks.' });
    await renderCommunity();
    await pressControl(/^Mist coat/);

    await pressControl('Options for post by Robin Ashby');
    await pressControl('Edit');
    await fillField('Your reply', 'Three weeks.');
    await pressControl('Save');

    expect(await screen.findByText('Three weeks.')).toBeOnTheScreen();
  });

  test('Undo brings back a deleted post with its text', async () => {
    await createPost(workspace, { body: 'Which disc?' });
    await renderCommunity();
    await pressControl('Options for post by Robin Ashby');
    await pressControl(/^Delete/);
    expect(screen.queryByText('Which disc?')).toBeNull();

    await pressControl('Undo');

    expect(await screen.findByText('Which disc?')).toBeOnTheScreen();
  });
});

describe('other users’ posts', () => {
  test('a reported post cannot be reported again', async () => {
    await renderCommunity();
    await pressControl('Options for post by D. Khan');
    await pressControl(/^Report post/);
    await pressControl('Dangerous advice');

    await pressControl('Options for post by D. Khan');

    expect(listRecords('reports')).toMatchObject([{ id: THREAD.id, reason: 'unsafe' }]);
    expect(screen.queryByText('Report post')).toBeNull();
  });

  test('blocking an author removes their threads', async () => {
    await renderCommunity();

    await pressControl('Options for post by D. Khan');
    await pressControl(/^Block D. Khan/);

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  test('replies stay readable when the first post is deleted while open', async () => {
    await renderCommunity();
    await pressControl(/^Mist coat/);
    const [, receivePost] = community.listenToPost.mock.lastCall;
    const [, receiveReplies] = community.listenToReplies.mock.lastCall;

    await act(async () => {
      receiveReplies(toPage([buildPost({ threadId: THREAD.id, body: 'Three weeks.' })]));
      receivePost({ ...THREAD, deleted: true, title: '', body: '' });
    });

    expect(screen.getByText('This post was deleted')).toBeOnTheScreen();
    expect(await screen.findByText('Three weeks.')).toBeOnTheScreen();
  });

  test('reaching the end of a long thread listens to more replies', async () => {
    await renderCommunity();
    await pressControl(/^Mist coat/);
    const [{ replyLimit }, receiveReplies] = community.listenToReplies.mock.lastCall;

    await act(async () => receiveReplies(toPage([buildPost({ threadId: THREAD.id })], 'cursor')));

    await waitFor(() =>
      expect(community.listenToReplies.mock.lastCall[0].replyLimit).toBe(replyLimit * 2),
    );
  });

  test('Retry subscribes again after a thread’s listener fails', async () => {
    workspace.services.crashReporter = { reportError: jest.fn() };
    await renderCommunity();
    await pressControl(/^Mist coat/);
    const [, , failListener] = community.listenToReplies.mock.lastCall;
    act(() => failListener(UNAVAILABLE));

    await pressControl('Retry');

    expect(community.listenToReplies).toHaveBeenCalledTimes(2);
  });
});

describe('articles', () => {
  test('a story opens its source', async () => {
    await renderCommunity();

    await pressControl('News', 'tab');
    await pressControl(/Copper prices/);
    await pressControl('Read the full story');

    expect(workspace.services.device.links.openUrl).toHaveBeenCalledWith(STORY.url);
  });

  test('a search without results says so', async () => {
    await renderCommunity();
    await pressControl('Learning', 'tab');

    await fillField('Search guides', 'thatching');

    expect(await screen.findByText('No guides match')).toBeOnTheScreen();
  });
});

test.each([
  ['Forum', THREAD.title],
  ['News', STORY.title],
  ['Learning', GUIDE.title],
])('%s can be read offline after one load and a restart', async (segment, title) => {
  await renderCommunity();
  await pressControl(segment, 'tab');
  await screen.findByText(title);
  screen.unmount();
  setOffline(true);

  await renderCommunity();
  await pressControl(segment, 'tab');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
