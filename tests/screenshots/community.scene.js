import { deleteDoc, doc } from 'firebase/firestore';
import { withAdminFirestore, writeDocuments } from '../../dev/seed/emulatorAdmin';
import { addPost } from '../../dev/seed/seedCommunity';
import { createRecordId } from '../../domain/records/changes';
import { expect, test } from '../support/browser/fixtures';

const THREAD_TITLE = /^Day rate or fixed price/;

async function openCommunity(app, account) {
  await app.signIn(account);
  await app.openTab('Community');
}

test('forum, news and learning', async ({ app, sample, capture }) => {
  await openCommunity(app, sample.firm.owner);
  await expect(app.getControl(THREAD_TITLE)).toBeVisible();
  await capture('community-forum');

  await app.press(THREAD_TITLE);
  await expect(app.getText(/^The paid survey/)).toBeVisible();
  await capture('community-thread');
  await app.press('Options for post by S. Novak');
  await capture('community-post-menu');
  await app.press(/^Report post/);
  await capture('community-report');
  await app.press('Spam or advertising');
  await app.press('Options for post by M. Brennan');
  await app.press(/^Block M. Brennan/);
  await app.press('Community guidelines');
  await capture('community-guidelines');
  await app.press('Blocked users');
  await capture('community-blocked');
  await app.press('Unblock M. Brennan');
  await capture('community-blocked-empty');
  for (let screenCount = 0; screenCount < 3; screenCount += 1) await app.press('Back');

  await app.press('News', 'tab');
  await expect(app.getControl(/Wholesalers warn/)).toBeVisible();
  await capture('community-news');
  await app.press(/Wholesalers warn/);
  await capture('community-news-reader');
  await app.press('Back');

  await app.press('Learning', 'tab');
  await expect(app.getControl(/^Proving a circuit dead/)).toBeVisible();
  await capture('community-learning');
  await app.press(/^Proving a circuit dead/);
  await capture('community-learning-reader');
  await app.press('Back');
  await app.fill('Search guides', 'thatching');
  await capture('community-learning-no-results');
});

test('writing, offline and moderated posts', async ({ app, sample, capture }) => {
  const { firm, crew } = sample;
  addPost(
    firm,
    {
      id: createRecordId(),
      authorId: crew[0].uid,
      authorName: crew[0].name,
      title: 'Cheap cable, message me',
      body: 'Drums of 2.5 going spare, no questions asked.',
    },
    { hidden: true, reportCount: 3 },
  );
  const longPost = {
    id: 'long-post',
    authorId: 'long-author',
    authorName: 'Maximiliana Featherstonehaugh-Cholmondeley of Featherstonehaugh & Daughters',
    title: `Supplier link https://example.com/${'catalogue'.repeat(12)}`,
    body: 'Has anyone used these for a full refit?\n\n'.repeat(40),
    postedAt: Date.now() - 60000,
  };
  addPost(firm, longPost);
  const deletedPost = addPost(firm, {
    id: 'deleted-post',
    authorId: 'deleted-author',
    authorName: 'K. Lund',
    deleted: true,
    postedAt: Date.now() - 30000,
  });
  addPost(firm, {
    id: 'deleted-post-reply',
    threadId: deletedPost.id,
    authorId: crew[1].uid,
    authorName: crew[1].name,
    body: 'Check the neutral bar before you blame the RCD.',
  });
  await firm.save();
  await openCommunity(app, crew[0]);
  await expect(app.getText('This post was deleted')).toBeVisible();
  await capture('community-forum-hidden-and-long');

  await app.press(/^This post was deleted/);
  await expect(app.getText(/^Check the neutral bar/)).toBeVisible();
  await capture('community-thread-deleted');
  await app.press('Back');

  await app.press(/^Supplier link/);
  await capture('community-thread-long');
  await writeDocuments([[`forumPosts/${longPost.id}`, { hidden: true }]]);
  await expect(app.getText('This post is no longer available')).toBeVisible();
  await capture('community-thread-hidden');
  await app.press('Back');

  await app.press('New post');
  await capture('community-first-post');
  await app.press('I agree');
  await app.fill('Title (optional)', 'Best way to chase hard brick?');
  await app.press('Post');
  await capture('community-new-post');

  await app.setDevSettings({ isOffline: true });
  await app.fill(
    'Your post',
    'Engineering brick all through the ground floor. What disc do you use?',
  );
  await app.press('Post');
  await expect(app.getText('Pending')).toBeVisible();
  await capture('community-forum-offline');
  await app.press('Options for post by Jamie Moss');
  await capture('community-own-post-menu');
  await app.press('Close');
  await app.press('Reply to Jamie Moss');
  await app.fill('Your reply', 'It’s a shit job with a standard one.');
  await app.press('Post reply');
  await capture('community-reply');
  await app.fill('Your reply', 'It’s slow going with a standard one.');
  await app.press('Post reply');
  await capture('community-thread-offline');
  await app.press('Back');
  await app.press('News', 'tab');
  await capture('community-news-offline');
});

test('failed, empty and loading lists', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await app.setDevSettings({ communityMode: 'failing' });
  await app.openTab('Community');
  await expect(app.getText('Couldn’t load the forum')).toBeVisible();
  await capture('community-forum-failed');

  await app.setDevSettings({ communityMode: 'empty' });
  await app.press('Retry');
  await expect(app.getText('No posts yet')).toBeVisible();
  await capture('community-forum-empty');
  await app.press('News', 'tab');
  await expect(app.getText('No news yet')).toBeVisible();
  await capture('community-news-empty');

  await app.setDevSettings({ communityMode: 'slow' });
  await app.press('Learning', 'tab');
  await capture('community-loading');
});

test('a reply that the server refuses', async ({ app, sample, capture }) => {
  await openCommunity(app, sample.firm.owner);
  await app.press('Reply to T. Okafor');
  await app.press('I agree');
  await app.setDevSettings({ isOffline: true });
  await app.fill('Your reply', 'Try a reclamation yard, and take a brick with you.');
  await app.press('Post reply');
  await withAdminFirestore((firestore) => deleteDoc(doc(firestore, 'forumPosts/sample-thread-2')));

  await app.setDevSettings({ isOffline: false });

  await expect(app.getText('Not synced')).toBeVisible();
  await capture('community-reply-not-synced');
});
