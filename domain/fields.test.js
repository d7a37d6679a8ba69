import { emailAddress, optionalText } from './fields';

test('a text limit counts as the rules do, with an emoji as two', () => {
  expect(optionalText(4).safeParse('👍👍👍').success).toBe(false);
});

test('an email address ignores letter case and surrounding spaces', () => {
  expect(emailAddress.parse('  Sam@Example.COM ')).toBe('sam@example.com');
});
