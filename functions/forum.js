const { onDocumentCreated } = require('firebase-functions/firestore');
const { runContendedTransaction } = require('./support/runContendedTransaction');
const { withServerTime } = require('./support/documents');

const HIDE_REPORT_COUNT = 3;

const ANONYMOUS_TOMBSTONE = { authorId: null, authorName: '', title: '', body: '', deleted: true };

/** Recounts instead of incrementing, because a trigger is delivered at least once. */
function recountReports({ firestore }, postId) {
  const reference = firestore.doc(`forumPosts/${postId}`);
  return runContendedTransaction(firestore, async (transaction) => {
    const post = await transaction.get(reference);
    if (!post.exists) return;
    const reports = await transaction.get(reference.collection('reports').count());
    const reportCount = reports.data().count;
    // A post stays hidden when a reporter's account, and so their report, is deleted.
    const hidden = post.get('hidden') || reportCount >= HIDE_REPORT_COUNT;
    if (reportCount === post.get('reportCount') && hidden === post.get('hidden')) return;
    transaction.update(reference, withServerTime({ reportCount, hidden }));
  });
}

async function deletePost(firestore, post) {
  await firestore.recursiveDelete(post.ref.collection('reports'));
  await runContendedTransaction(firestore, async (transaction) => {
    const replies = await transaction.get(
      post.ref.parent.where('threadId', '==', post.id).limit(1),
    );
    if (replies.empty) transaction.delete(post.ref);
    else transaction.update(post.ref, withServerTime(ANONYMOUS_TOMBSTONE));
  });
}

/**
 * Removes the posts and reports of `uid`. A thread that other users replied to keeps an anonymous
 * tombstone, through which the replies stay reachable. Safe to rerun after an interruption.
 */
async function deleteForumData({ firestore }, uid) {
  const reports = await firestore.collectionGroup('reports').where('ownerId', '==', uid).get();
  await Promise.all(reports.docs.map((report) => report.ref.delete()));

  const posts = await firestore.collection('forumPosts').where('authorId', '==', uid).get();
  const replies = posts.docs.filter((post) => post.get('threadId'));
  const threads = posts.docs.filter((post) => !post.get('threadId'));
  // Replies first, so that the user's own replies do not keep a tombstone.
  await Promise.all(replies.map((post) => deletePost(firestore, post)));
  await Promise.all(threads.map((post) => deletePost(firestore, post)));
}

function createForumFunctions(dependencies) {
  const moderateReportedPost = onDocumentCreated(
    { document: 'forumPosts/{postId}/reports/{uid}', retry: true },
    ({ params }) => recountReports(dependencies, params.postId),
  );
  return { moderateReportedPost };
}

module.exports = { createForumFunctions, deleteForumData };
