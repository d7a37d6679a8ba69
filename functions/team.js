const { createCallable } = require('./support/callable');
const { acceptInvite } = require('./team/acceptInvite');
const { inviteCollaborator } = require('./team/inviteCollaborator');
const { removeMember } = require('./team/removeMember');

function createTeamFunctions(dependencies) {
  return {
    inviteCollaborator: createCallable((request) => inviteCollaborator(dependencies, request), {
      secrets: dependencies.mailer.secrets,
    }),
    acceptInvite: createCallable((request) => acceptInvite(dependencies, request)),
    removeMember: createCallable((request) => removeMember(dependencies, request)),
  };
}

module.exports = { createTeamFunctions };
