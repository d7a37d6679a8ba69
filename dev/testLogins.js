export const TEST_PASSWORD = 'setout-demo-1';

export const TEST_LOGINS = {
  owner: { name: 'Robin Ashby', email: 'robin@example.com' },
  collaborator: { name: 'Jamie Moss', email: 'jamie@example.com' },
};
