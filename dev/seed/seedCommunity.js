import { buildRecord } from '../../domain/records/createPatch';
import { readLearningArticles } from '../../scripts/articles/readLearningArticles';

// The forum and the articles are shared by every firm. Fixed ids make each run overwrite the last.

const HOUR_MS = 3600000;

const THREADS = [
  {
    authorName: 'D. Khan',
    ageHours: 2,
    title: 'Day rate or fixed price for small rewires?',
    body: 'I keep losing money on fixed prices in old houses. How do you allow for what is behind the plaster?',
    replies: [
      [
        'M. Brennan',
        'Fixed price for what I can see, and a line in the terms for what I can’t. Anything hidden gets a photo and a price before I touch it.',
      ],
      [
        'S. Novak',
        'I charge for a half-day survey first and take it off the bill if they go ahead. Lifting three boards tells you most of it.',
      ],
      ['D. Khan', 'The paid survey is a good shout. Trying it on the next one.'],
    ],
  },
  {
    authorName: 'L. Price',
    ageHours: 25,
    title: 'Mist coat on fresh plaster',
    body: 'How long do you leave it in January with no heating on site?',
    replies: [
      ['A. Reyes', 'Until the corners go pale. Mine took three weeks with a dehumidifier.'],
    ],
  },
  {
    authorName: 'T. Okafor',
    ageHours: 70,
    title: 'Matching reclaimed brick',
    body: 'Extension on a 1930s semi, and the new stock is 8 mm shorter.',
    replies: [],
  },
  {
    authorName: 'S. Novak',
    ageHours: 120,
    title: 'Seized stopcock under a fitted kitchen',
    body: 'The outside valve is buried under a new drive. Would you freeze the pipe or wait for the water company?',
    replies: [['M. Brennan', 'Freeze it, but have the new valve made up before you cut.']],
  },
  {
    authorName: 'A. Reyes',
    ageHours: 260,
    title: 'Taking on a first apprentice',
    body: 'Two of us and more work than we can do. How long was it before yours paid their way?',
    replies: [],
  },
];

// Invented, like their source.
const NEWS = [
  {
    topic: 'Electrical',
    ageHours: 3,
    title: 'Wholesalers warn of longer waits for three-phase boards',
    summary:
      'Several suppliers are quoting up to six weeks for larger distribution boards, and suggest ordering as soon as a quote is accepted. Domestic units are not affected.',
  },
  {
    topic: 'Running a business',
    ageHours: 27,
    title: 'Small firms that bill in stages are paid sooner, survey finds',
    summary:
      'Firms that agreed stage payments before starting reported fewer late bills than those that invoiced once at the end.',
  },
  {
    topic: 'Masonry',
    ageHours: 75,
    title: 'Brickworks restarts its line of imperial sizes',
    summary: 'The range is aimed at extensions and repairs to houses built before metric bricks.',
  },
  {
    topic: 'Plumbing',
    ageHours: 200,
    title: 'College adds evening heat pump course for working plumbers',
    summary: 'The ten-week course covers heat loss surveys, pipe sizing and commissioning.',
  },
];

const getPastTime = (ageHours) => Math.round(Date.now() - ageHours * HOUR_MS);

/** Adds a post as the server would store it. `serverFields` are stored without validation. */
export function addPost(firm, { authorId, postedAt = Date.now(), ...fields }, serverFields) {
  const post = buildRecord('forumPosts', { ...fields, postedAt }, { uid: authorId, now: postedAt });
  firm.addDocument(`forumPosts/${post.id}`, {
    ...post,
    postedAt: new Date(postedAt),
    ...serverFields,
  });
  return post;
}

function addThread(firm, { ageHours, replies, ...fields }, threadId) {
  const addSamplePost = (post) =>
    addPost(firm, { ...post, authorId: `sample-${post.authorName.replace(/\W/g, '')}` });
  addSamplePost({ ...fields, id: threadId, postedAt: getPastTime(ageHours) });
  replies.forEach(([authorName, body], index) => {
    const postedAt = getPastTime(ageHours - (index + 1) / 2);
    addSamplePost({ id: `${threadId}-reply-${index}`, threadId, authorName, body, postedAt });
  });
}

export function seedCommunity({ firm }) {
  THREADS.forEach((thread, index) => addThread(firm, thread, `sample-thread-${index}`));
  NEWS.forEach(({ ageHours, ...fields }, index) =>
    firm.addDocument(`articles/sample-news-${index}`, {
      ...fields,
      kind: 'news',
      blocks: [],
      sourceName: 'Sample Trade Press',
      url: `https://example.com/news/${index}`,
      publishedAt: getPastTime(ageHours),
    }),
  );
  for (const article of readLearningArticles()) firm.addDocument(`articles/${article.id}`, article);
}
