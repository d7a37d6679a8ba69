const { FieldValue, Timestamp } = require('firebase-admin/firestore');
const { onSchedule } = require('firebase-functions/scheduler');
const { withServerTime } = require('./support/documents');
const { runContendedTransaction } = require('./support/runContendedTransaction');

const RETENTION_MS = 30 * 86400000;
const DELETE_BATCH_SIZE = 400;
// A quote number's claim outlives its project, so that an issued number never repeats.
const RETAINED_COLLECTIONS = ['projects', 'quoteNumbers'];

/**
 * Replaces the project with a tombstone that rules refuse writes to and under. It keeps `deletedAt`,
 * so the next run finds an unfinished purge. Resolves to false if the project was just restored.
 */
function markProjectPurged(firestore, projectReference, cutoffMs) {
  return runContendedTransaction(firestore, async (transaction) => {
    const { ownerId, deletedAt } = (await transaction.get(projectReference)).data() ?? {};
    if (!deletedAt || deletedAt.toMillis() >= cutoffMs) return false;
    const tombstone = { purged: true, deleted: true, assigneeIds: [], ownerId, deletedAt };
    transaction.set(projectReference, withServerTime(tombstone));
    return true;
  });
}

async function deleteMatchingDocuments(firestore, query) {
  const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
  if (docs.length === 0) return;
  const batch = firestore.batch();
  docs.forEach((document) => batch.delete(document.ref));
  await batch.commit();
  await deleteMatchingDocuments(firestore, query);
}

async function purgeProject({ firestore, mediaStore }, projectReference, cutoffMs) {
  if (!(await markProjectPurged(firestore, projectReference, cutoffMs))) return;
  // Listing the collections covers a kind of record that is added after this code was written.
  const collections = await projectReference.parent.parent.listCollections();
  for (const collection of collections.filter(({ id }) => !RETAINED_COLLECTIONS.includes(id))) {
    const children = collection.where('projectId', '==', projectReference.id);
    await deleteMatchingDocuments(firestore, children);
  }
  await mediaStore.removePrefix(`${projectReference.path}/`);
  await projectReference.update(withServerTime({ deletedAt: FieldValue.delete() }));
}

/** Purges every project deleted over 30 days ago. One project's failure does not stop the rest. */
async function purgeExpiredProjects(dependencies) {
  const cutoffMs = Date.now() - RETENTION_MS;
  const { docs } = await dependencies.firestore
    .collectionGroup('projects')
    .where('deletedAt', '<', Timestamp.fromMillis(cutoffMs))
    .select()
    .get();
  const failures = [];
  for (const { ref } of docs) {
    await purgeProject(dependencies, ref, cutoffMs).catch((error) =>
      failures.push(`${ref.path}: ${error.message}`),
    );
  }
  if (failures.length > 0)
    throw new Error(
      `Purge failed for ${failures.length} of ${docs.length} projects: ${failures.join('; ')}`,
    );
}

function createPurgeFunctions(dependencies) {
  const options = {
    schedule: 'every day 03:00',
    timeoutSeconds: 1800,
    retryCount: 3,
    secrets: dependencies.mediaStore.secrets,
  };
  return { purgeDeletedProjects: onSchedule(options, () => purgeExpiredProjects(dependencies)) };
}

module.exports = { createPurgeFunctions };
