const { withServerTime } = require('../support/documents');

/**
 * Updates the `groups` of a client-owned document. By default their timestamps advance by only 1 ms,
 * so an edit that the owner made offline still wins. With `updatedAt`, older edits lose.
 */
function updateFieldGroups(transaction, snapshot, { groups, fields, updatedAt = 0 }) {
  const timestamps = groups.map((group) => {
    const path = `fieldGroupUpdatedAt.${group}`;
    return [path, Math.max(updatedAt, (snapshot.get(path) ?? 0) + 1)];
  });
  transaction.update(
    snapshot.ref,
    withServerTime({ ...fields, ...Object.fromEntries(timestamps) }),
  );
}

/** Reads the projects, tasks and participants that hold `memberId`. */
async function readMemberReferences(transaction, companyReference, memberId) {
  const readMatches = async (collection, field, operator) =>
    (
      await transaction.get(
        companyReference.collection(collection).where(field, operator, memberId),
      )
    ).docs;
  return {
    memberId,
    projects: await readMatches('projects', 'assigneeIds', 'array-contains'),
    tasks: await readMatches('tasks', 'assigneeId', '=='),
    participants: await readMatches('participants', 'memberId', '=='),
  };
}

/** Points the assignments in `references` at `replacementId`, or clears them when it is null. */
function replaceAssignments(transaction, { memberId, projects, tasks }, replacementId) {
  for (const project of projects) {
    const ids = project.get('assigneeIds').map((id) => (id === memberId ? replacementId : id));
    const assigneeIds = [...new Set(ids)].filter(Boolean);
    updateFieldGroups(transaction, project, { groups: ['team'], fields: { assigneeIds } });
  }
  for (const task of tasks)
    updateFieldGroups(transaction, task, {
      groups: ['assignee'],
      fields: { assigneeId: replacementId },
    });
}

/** Replaces an invite id everywhere, and deletes the invite and its placeholder member. */
function closeInvite(transaction, companyReference, references, replacementId) {
  replaceAssignments(transaction, references, replacementId);
  for (const participant of references.participants) {
    updateFieldGroups(transaction, participant, {
      groups: ['membership'],
      fields: { memberId: replacementId },
    });
  }
  transaction.delete(companyReference.collection('members').doc(references.memberId));
  transaction.delete(companyReference.firestore.doc(`invites/${references.memberId}`));
}

module.exports = { closeInvite, readMemberReferences, replaceAssignments, updateFieldGroups };
