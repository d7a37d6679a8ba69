import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { registerCleanup } from '../../tests/support/cleanup';
import { readLearningArticles } from './readLearningArticles';

const FRONT_MATTER = 'title: Falls\ntopic: Plumbing\nsummary: Short.\npublished: 2026-01-05';

function readArticle(body, frontMatter = FRONT_MATTER) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'learning-'));
  registerCleanup(() => fs.rmSync(directory, { recursive: true }));
  fs.writeFileSync(path.join(directory, 'falls.md'), `---\n${frontMatter}\n---\n${body}`);
  return readLearningArticles(directory)[0];
}

test('the shipped articles cover five trades and business', () => {
  const topics = new Set(readLearningArticles().map((article) => article.topic));
  expect([...topics].sort()).toEqual([
    'Carpentry',
    'Electrical',
    'Masonry',
    'Painting',
    'Plumbing',
    'Running a business',
  ]);
});

test('Markdown becomes plain blocks', () => {
  const { blocks } = readArticle(
    '## Sum\n\nUse **1 in 40** & keep it < 2%,\nalways.\n\n1. Dig\n2. Lay\n\n- Test\n\n> Check.',
  );
  expect(blocks).toEqual([
    { type: 'heading', text: 'Sum' },
    { type: 'paragraph', text: 'Use 1 in 40 & keep it < 2%, always.' },
    { type: 'listItem', marker: '1.', text: 'Dig' },
    { type: 'listItem', marker: '2.', text: 'Lay' },
    { type: 'listItem', marker: '•', text: 'Test' },
    { type: 'note', text: 'Check.' },
  ]);
});

test.each([
  ['table', '| a |\n| - |\n| 1 |'],
  ['image', '![Trench](trench.png)'],
  ['list', '- Outer\n  - Inner'],
])('an unsupported %s is an error that names the file', (tokenType, body) => {
  expect(() => readArticle(body)).toThrow(new RegExp(`^falls.md: .*"${tokenType}"`));
});

test('missing front matter is an error that names the field', () => {
  const frontMatter = FRONT_MATTER.replace('topic: Plumbing\n', '');
  expect(() => readArticle('Text', frontMatter)).toThrow(/^falls.md: .*at topic/s);
});
