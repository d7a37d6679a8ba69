import { createFirm } from '../../dev/seed/createFirm';
import { createRecordId } from '../../domain/records/changes';
import { createForumFunctions, deleteForumData } from '../../functions/forum';
import { createAdminClient, readDocumentTree } from '../support/firebaseAdmin';
import { addPostBy } from '../support/forumFixtures';

let firestore;
let firm;
let author;
let otherUser;

const createUser = (name) => ({ uid: createRecordId(), name });
const getReference = (post) => firestore.doc(`forumPosts/${post.id}`);
const readPost = async (post) => (await getReference(post).get()).data();
const addReport = (post, uid = createRecordId()) =>
  firm.addDocument(`forumPosts/${post.id}/reports/${uid}`, { ownerId: uid, reason: 'spam' });

beforeEach(async () => {
  ({ firestore } = createAdminClient());
  firm = await createFirm();
  author = createUser('D. Khan');
  otherUser = createUser('L. Price');
});

describe('moderateReportedPost', () => {
  const deliverReportEvent = (post) =>
    createForumFunctions({ firestore }).moderateReportedPost.run({ params: { postId: post.id } });

  async function seedReportedPost(reportCount, serverFields) {
    const post = addPostBy(firm, author, {}, serverFields);
    for (let index = 0; index < reportCount; index += 1) addReport(post);
    await firm.save();
    return post;
  }

  test('repeated delivery of two reports does not hide the post', async () => {
    const post = await seedReportedPost(2);

    for (let index = 0; index < 4; index += 1) await deliverReportEvent(post);

    expect(await readPost(post)).toMatchObject({ reportCount: 2, hidden: false });
  });

  test('three reports hide the post', async () => {
    const post = await seedReportedPost(3);

    await deliverReportEvent(post);

    expect(await readPost(post)).toMatchObject({ reportCount: 3, hidden: true });
  });

  test('a hidden post stays hidden when fewer reports remain', async () => {
    const post = await seedReportedPost(1, { hidden: true, reportCount: 3 });

    await deliverReportEvent(post);

    expect(await readPost(post)).toMatchObject({ reportCount: 1, hidden: true });
  });

  test('a late delivery does not recreate a removed post', async () => {
    const post = { id: createRecordId() };

    await deliverReportEvent(post);

    expect(await readPost(post)).toBeUndefined();
  });
});

describe('deleteForumData', () => {
  async function deleteAuthorData() {
    await firm.save();
    await deleteForumData({ firestore }, author.uid);
  }

  test('removes a thread that only its author replied to', async () => {
    const thread = addPostBy(firm, author);
    const reply = addPostBy(firm, author, { threadId: thread.id });

    await deleteAuthorData();

    expect([await readPost(thread), await readPost(reply)]).toEqual([undefined, undefined]);
  });

  test('leaves an anonymous tombstone above another user’s reply', async () => {
    const thread = addPostBy(firm, author, { title: 'A title' });
    const reply = addPostBy(firm, otherUser, { threadId: thread.id, body: 'An answer' });

    await deleteAuthorData();

    expect(await readPost(thread)).toMatchObject({
      authorId: null,
      authorName: '',
      title: '',
      body: '',
      deleted: true,
    });
    expect(await readPost(reply)).toMatchObject({ body: 'An answer', deleted: false });
  });

  test('removes the reports under a removed post', async () => {
    const post = addPostBy(firm, author);
    addReport(post);

    await deleteAuthorData();

    expect(await readDocumentTree(getReference(post))).toEqual({});
  });

  test('removes the user’s report and keeps another user’s', async () => {
    const post = addPostBy(firm, otherUser);
    addReport(post, author.uid);
    addReport(post, 'other-reporter');

    await deleteAuthorData();

    const reports = await getReference(post).collection('reports').listDocuments();
    expect(reports.map((report) => report.id)).toEqual(['other-reporter']);
  });

  test('a second run changes nothing', async () => {
    const thread = addPostBy(firm, author);
    addPostBy(firm, otherUser, { threadId: thread.id });
    await deleteAuthorData();
    const tombstone = await readPost(thread);

    await deleteForumData({ firestore }, author.uid);

    expect(await readPost(thread)).toEqual(tombstone);
  });
});
