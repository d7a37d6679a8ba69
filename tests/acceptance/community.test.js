import { screen, waitFor } from '@testing-library/react-native';
import { readDocument } from '../../dev/seed/emulatorAdmin';
import { createRecordId } from '../../domain/records/changes';
import { reportPost } from '../../features/community/services/forumCommands';
import { openSyncedWorkspace } from '../support/emulatorClient';
import { addPostBy, createForumUsers } from '../support/forumFixtures';
import { renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

// Keeps a thread on the first page while other test files post to the same forum.
const getFutureTime = () => Date.now() + 3600000;

async function openThread(account, thread) {
  await renderApp({ account });
  await pressControl('Community', 'tab');
  await pressControl(new RegExp(thread.title));
}

test('check 12: a post that three users report disappears from another user’s open thread', async () => {
  const { firm, users } = await createForumUsers(5);
  const [reader, author, ...reporters] = users;
  const thread = addPostBy(firm, reader, { title: createRecordId(), postedAt: getFutureTime() });
  const spam = addPostBy(firm, author, { threadId: thread.id, body: 'Cheap cable, message me' });
  addPostBy(firm, author, { threadId: thread.id, body: 'A helpful answer' });
  await firm.save();
  const phones = await Promise.all(reporters.map((account) => openSyncedWorkspace(account)));
  await openThread(reader, thread);
  await screen.findByText(spam.body);

  await reportPost(phones[0], spam, 'spam');
  await reportPost(phones[1], spam, 'spam');
  await waitUntil(
    async () => (await readDocument(`forumPosts/${spam.id}`)).reportCount === 2,
    90000,
  );
  expect(screen.getByText(spam.body)).toBeOnTheScreen();
  await reportPost(phones[2], spam, 'spam');

  await waitFor(() => expect(screen.queryByText(spam.body)).toBeNull());
  expect(screen.getByText('A helpful answer')).toBeOnTheScreen();
});

test('a first reply asks for the guidelines and then reaches other users', async () => {
  const { firm, users } = await createForumUsers(2);
  const [replier, author] = users;
  const thread = addPostBy(firm, author, { title: createRecordId(), postedAt: getFutureTime() });
  await firm.save();
  const { services } = await openSyncedWorkspace(author);
  const handlePage = jest.fn();
  const repliesQuery = { threadId: thread.id, replyLimit: 10 };
  services.backend.community.listenToReplies(repliesQuery, handlePage, jest.fn());
  await openThread(replier, thread);

  await pressControl('Write a reply');
  await pressControl('I agree');
  await fillField('Your reply', 'Freeze the pipe.');
  await pressControl('Post reply');

  await waitFor(() =>
    expect(handlePage.mock.lastCall[0].items).toMatchObject([
      { authorName: replier.name, body: 'Freeze the pipe.' },
    ]),
  );
});
