const { createRefusal } = require('../support/callable');

const REFUSALS = {
  invalidEmail: ['invalid-argument', 'Enter one email address, like name@example.com.'],
  alreadyMember: ['already-exists', 'Someone with that address is already on your team.'],
  planLimit: ['failed-precondition', 'The free plan covers 1 collaborator. Go Pro to invite more.'],
  mailLimit: [
    'resource-exhausted',
    'You’ve sent 20 invite emails in the last day. Try again tomorrow.',
  ],
  unverifiedEmail: ['permission-denied', 'Confirm your email address first.'],
  inviteNotFound: ['not-found', 'That invitation is no longer open. Ask for a new one.'],
  alreadyInCompany: [
    'failed-precondition',
    'You can be in one company at a time. Leave your current one in Settings first. If you own it, ask to be invited at another address.',
  ],
  memberNotFound: ['not-found', 'That person is no longer on your team.'],
  ownerRemoval: [
    'failed-precondition',
    'The owner can’t leave. To close the company, delete your account.',
  ],
};

function createTeamRefusal(reason) {
  const [code, userMessage] = REFUSALS[reason];
  return createRefusal(code, reason, userMessage);
}

module.exports = { createTeamRefusal };
