import { inviteSchema } from './inviteSchema';

test.each([
  ' Sam@Example.com ',
  'sam@example. com',
  'sam@example.com\u00a0',
  'Sam Reed <sam@example.com>',
])('%j is sam@example.com', (email) => {
  expect(inviteSchema.parse({ email })).toEqual({ email: 'sam@example.com' });
});

test.each([
  '',
  'sam',
  'sam@example',
  'sam@example.com, jo@example.com',
  'A <a@example.com>, B <b@example.com>',
])('%j is refused with an example', (email) => {
  expect(inviteSchema.safeParse({ email }).error.issues[0].message).toContain('name@example.com');
});
