import { POST_SCHEMA } from './postSchema';

const getIssue = (fields) =>
  POST_SCHEMA.safeParse({ title: '', body: 'A question', ...fields }).error?.issues[0];

test.each([
  ['one character', 'x'],
  ['5,000 characters', 'x'.repeat(5000)],
  ['5,000 characters and a trailing line break', `${'x'.repeat(5000)}\n`],
])('a body of %s is valid', (_, body) => {
  expect(getIssue({ body })).toBeUndefined();
});

test.each([
  ['only spaces', ' \n ', 'Write something first.'],
  ['emoji that exceed the rules’ count', '🔧'.repeat(2501), 'Use 5000 characters or fewer.'],
  ['5,001 characters', 'x'.repeat(5001), 'Use 5000 characters or fewer.'],
])('a body of %s is refused with its cause', (_, body, message) => {
  expect(getIssue({ body })).toMatchObject({ path: ['body'], message });
});

test.each(['title', 'body'])('an offensive word in the %s is named on that field', (fieldName) => {
  expect(getIssue({ [fieldName]: 'A shit job' })).toMatchObject({
    path: [fieldName],
    message: expect.stringContaining('“shit”'),
  });
});
