import { readDocument } from '../../dev/seed/emulatorAdmin';
import { updateRecord } from '../../domain/records/changes';
import { selectRecords, selectUser } from '../../domain/records/selectors';
import {
  blockAuthor,
  loadAuthorName,
  unblockAuthor,
} from '../../features/community/services/blockCommands';
import {
  acceptGuidelines,
  createPost,
  deletePost,
  reportPost,
  restorePost,
  updatePost,
} from '../../features/community/services/forumCommands';
import { openSyncedWorkspace, waitUntilSynced } from '../support/emulatorClient';
import { addPostBy, createForumUsers } from '../support/forumFixtures';
import { waitUntil } from '../support/waitUntil';

let firm;
let author;
let reader;

beforeEach(async () => {
  ({
    firm,
    users: [author, reader],
  } = await createForumUsers(2));
});

async function openWorkspaceOf(account) {
  await firm.save();
  return openSyncedWorkspace(account);
}

const listOwnPosts = ({ store }) => selectRecords(store.getState(), 'forumPosts');
const readPost = (post) => readDocument(`forumPosts/${post.id}`);

function renameUser({ store }, name) {
  const changes = [updateRecord('users', selectUser(store.getState()), { name })];
  return store.commit({ label: 'Rename', changes });
}

async function expectOutboxAccepted(workspace) {
  await waitUntilSynced(workspace);
  expect(workspace.store.getState().outbox).toEqual([]);
}

test('guidelines, a thread, its edit and a reply made offline are accepted on reconnect', async () => {
  const workspace = await openWorkspaceOf(author);
  workspace.settings.setState({ isOffline: true });
  await acceptGuidelines(workspace);
  await createPost(workspace, { title: 'Title', body: 'First draft' });
  const [thread] = listOwnPosts(workspace);
  await updatePost(workspace, thread, { body: 'Second draft' });
  await createPost(workspace, { threadId: thread.id, body: 'A reply' });

  workspace.settings.setState({ isOffline: false });

  await expectOutboxAccepted(workspace);
  expect(await readPost(thread)).toMatchObject({ body: 'Second draft', authorName: author.name });
});

test('a post queued offline takes the name that its author chose on another phone', async () => {
  const offlinePhone = await openWorkspaceOf(author);
  const onlinePhone = await openSyncedWorkspace(author);
  offlinePhone.settings.setState({ isOffline: true });
  await acceptGuidelines(offlinePhone);
  await createPost(offlinePhone, { body: 'A question' });
  await renameUser(onlinePhone, 'New Name');
  await waitUntilSynced(onlinePhone);

  offlinePhone.settings.setState({ isOffline: false });

  await expectOutboxAccepted(offlinePhone);
  await waitUntil(() => listOwnPosts(offlinePhone)[0].authorName === 'New Name');
});

test('posts queued before and after a rename each keep their name', async () => {
  const workspace = await openWorkspaceOf(author);
  workspace.settings.setState({ isOffline: true });
  await acceptGuidelines(workspace);
  await createPost(workspace, { body: 'Before' });
  await renameUser(workspace, 'New Name');
  await createPost(workspace, { body: 'After' });
  const posts = listOwnPosts(workspace);

  workspace.settings.setState({ isOffline: false });

  await expectOutboxAccepted(workspace);
  expect(await Promise.all(posts.map(readPost))).toMatchObject([
    { body: 'Before', authorName: author.name },
    { body: 'After', authorName: 'New Name' },
  ]);
});

test('a post created and deleted offline never publishes its text', async () => {
  const workspace = await openWorkspaceOf(author);
  workspace.settings.setState({ isOffline: true });
  await acceptGuidelines(workspace);
  await createPost(workspace, { title: 'Title', body: 'Regretted' });
  const [post] = listOwnPosts(workspace);
  await deletePost(workspace, post);

  workspace.settings.setState({ isOffline: false });

  await expectOutboxAccepted(workspace);
  expect(await readPost(post)).toMatchObject({ deleted: true, title: '', body: '' });
});

test('editing, deleting and restoring a hidden post leaves it hidden', async () => {
  const post = addPostBy(firm, author, {}, { hidden: true, reportCount: 3 });
  const workspace = await openWorkspaceOf(author);

  await updatePost(workspace, post, { body: 'Reworded' });
  const [editedPost] = listOwnPosts(workspace);
  await deletePost(workspace, editedPost);
  await waitUntilSynced(workspace);
  await restorePost(workspace, editedPost);

  await expectOutboxAccepted(workspace);
  expect(await readPost(post)).toMatchObject({ body: 'Reworded', deleted: false, hidden: true });
});

test('an offline deletion yields to a later edit from another phone', async () => {
  const post = addPostBy(firm, author);
  const offlinePhone = await openWorkspaceOf(author);
  const onlinePhone = await openSyncedWorkspace(author);
  offlinePhone.settings.setState({ isOffline: true });
  await deletePost(offlinePhone, post);
  const deletionTime = Date.now();
  await waitUntil(() => Date.now() > deletionTime);
  await updatePost(onlinePhone, post, { body: 'Reworded' });
  await waitUntilSynced(onlinePhone);

  offlinePhone.settings.setState({ isOffline: false });

  await expectOutboxAccepted(offlinePhone);
  expect(await readPost(post)).toMatchObject({ deleted: false, body: 'Reworded' });
});

test('saving an edit brings back a post that was deleted while the form was open', async () => {
  const post = addPostBy(firm, author, { title: 'Title' });
  const workspace = await openWorkspaceOf(author);
  await deletePost(workspace, post);

  await updatePost(workspace, post, { body: 'Reworded' });

  await expectOutboxAccepted(workspace);
  expect(await readPost(post)).toMatchObject({ deleted: false, title: 'Title', body: 'Reworded' });
});

test('a second report from the user’s other phone is not a failure', async () => {
  const post = addPostBy(firm, author);
  const firstPhone = await openWorkspaceOf(reader);
  const secondPhone = await openSyncedWorkspace(reader);
  await reportPost(firstPhone, post, 'spam');
  await waitUntilSynced(firstPhone);

  await reportPost(secondPhone, post, 'abuse');

  await expectOutboxAccepted(secondPhone);
  const report = await readDocument(`forumPosts/${post.id}/reports/${reader.uid}`);
  expect(report.reason).toBe('spam');
});

test('blocking and unblocking reach the user’s document', async () => {
  const workspace = await openWorkspaceOf(reader);
  const unblockedAuthor = { authorId: 'unblocked', authorName: 'L. Price' };

  await blockAuthor(workspace, { authorId: 'blocked', authorName: 'D. Khan' });
  await blockAuthor(workspace, unblockedAuthor);
  await unblockAuthor(workspace, unblockedAuthor);

  await expectOutboxAccepted(workspace);
  expect((await readDocument(`users/${reader.uid}`)).blockedUserIds).toEqual(['blocked']);
});

test('a phone that did not make a block finds the name in the author’s posts', async () => {
  addPostBy(firm, author);
  const workspace = await openWorkspaceOf(reader);

  expect(await loadAuthorName(workspace, author.uid)).toBe(author.name);
});

test('a listener receives null when its post becomes hidden', async () => {
  const post = addPostBy(firm, author);
  const { services } = await openWorkspaceOf(reader);
  const receivedPosts = [];
  const handleError = jest.fn();
  services.backend.community.listenToPost(post.id, (next) => receivedPosts.push(next), handleError);
  await waitUntil(() => receivedPosts.length > 0);

  addPostBy(firm, author, { id: post.id }, { hidden: true });
  await firm.save();

  await waitUntil(() => receivedPosts.includes(null));
  expect(handleError).not.toHaveBeenCalled();
});
