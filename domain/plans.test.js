import { createLocalWorkspace } from '../tests/support/createLocalWorkspace';
import { hasProPlan, selectCanActivateProject, selectCanInviteCollaborator } from './plans';

test.each([
  [{ plan: 'pro', planExpiresAt: null }, true],
  [{ plan: 'pro', planExpiresAt: 1001 }, true],
  [{ plan: 'pro', planExpiresAt: 1000 }, false],
  [{ plan: 'free', planExpiresAt: null }, false],
])('hasProPlan(%j) at time 1000 is %s', (company, expected) => {
  expect(hasProPlan(company, 1000)).toBe(expected);
});

test.each([
  ['planning', false],
  ['closed', true],
])(
  'on the free plan, with a third project in %s, another is allowed: %s',
  async (stage, expected) => {
    const { store, receiveProject } = await createLocalWorkspace({ plan: 'free' });
    for (const fields of [{}, {}, { stage }]) await receiveProject(fields);

    expect(selectCanActivateProject(store.getState())).toBe(expected);
  },
);

test.each([
  ['active', false],
  ['invited', false],
  ['removed', true],
])(
  'on the free plan, with one %s collaborator, an invite is allowed: %s',
  async (status, expected) => {
    const { store, receiveRecords } = await createLocalWorkspace({ plan: 'free' });
    await receiveRecords('members', [{ id: 'collaborator-1', role: 'collaborator', status }]);

    expect(selectCanInviteCollaborator(store.getState())).toBe(expected);
  },
);
