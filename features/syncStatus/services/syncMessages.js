import { COLLECTIONS, COMPANY_PARTITION } from '../../../domain/collections';
import { getMediaProjectId } from '../../../domain/mediaKeys';
import { FREE_PLAN_LIMITS } from '../../../domain/plans';
import { selectTable, selectUser } from '../../../domain/records/selectors';
import { describeFailedCount } from '../../../services/sync/unsyncedItems';

const KEPT = 'It’s still saved on this phone.';

/** Each cause has a `reason` for the row and an `explanation` for the sheet. */
const CAUSES = {
  waitingEntry: {
    reason: 'Waiting to sync',
    explanation: 'It’s saved on this phone and will sync by itself when there’s a connection.',
  },
  waitingUpload: {
    reason: 'Waiting to upload',
    explanation: 'It’s saved on this phone and will upload by itself while Setout is open.',
  },
  blocked: {
    reason: 'Held up by an earlier change',
    explanation: 'It builds on a change that couldn’t sync. Retry or discard that one first.',
  },
  local: {
    reason: 'On this phone only',
    explanation: 'Photos and files stay on the phone that added them. Share it to keep a copy.',
  },
  planLimit: {
    reason: 'Over the free plan’s limit',
    explanation: `The free plan has room for ${FREE_PLAN_LIMITS.activeProjectCount} active projects. Close one or upgrade to Pro, then retry. ${KEPT}`,
  },
  unreadable: {
    reason: 'Couldn’t be read on this phone',
    explanation:
      'This phone’s storage couldn’t give this change back. Close Setout and open it again. If it’s still here, check your recent work, enter what’s missing and discard this.',
  },
  leftCompany: {
    reason: 'You’ve left this company',
    explanation: `It belongs to a company that you’re no longer in. ${KEPT} If you’re invited back, retry it.`,
  },
  lostProject: {
    reason: 'You no longer have this project',
    explanation: `The project was deleted, or you were taken off it. ${KEPT} If you’re put back on the project, retry it.`,
  },
  refusedUpload: {
    reason: 'The upload was refused',
    explanation: `The file may be too large, or you may no longer be allowed to add it. ${KEPT}`,
  },
  refusedEntry: {
    reason: 'The change was refused',
    explanation: `You may no longer be allowed to make this change. ${KEPT}`,
  },
};

function getItemProjectId({ id, entry }) {
  if (!entry) return getMediaProjectId(id);
  return entry.patches.find((patch) => patch.partitionId !== COMPANY_PARTITION)?.partitionId;
}

function belongsToOtherCompany(state, { id, entry }) {
  const companyId = selectUser(state)?.companyId;
  if (!entry) return !id.startsWith(`companies/${companyId}/`);
  const isCompanyPatch = (patch) => COLLECTIONS[patch.collection].readers !== 'self';
  return entry.companyId !== companyId && entry.patches.some(isCompanyPatch);
}

function getCause(state, item, hasLostProject) {
  if (item.state === 'waiting') return item.entry ? 'waitingEntry' : 'waitingUpload';
  if (item.state !== 'failed') return item.state;
  if (item.entry && item.entry.failure !== 'refused') return item.entry.failure;
  if (belongsToOtherCompany(state, item)) return 'leftCompany';
  if (hasLostProject) return 'lostProject';
  return item.entry ? 'refusedEntry' : 'refusedUpload';
}

/** `{ cause, reason, explanation, projectTitle }` of an unsynced item. */
export function describeItem(state, item) {
  const projectId = getItemProjectId(item);
  const project = selectTable(state, 'projects')[projectId];
  const cause = getCause(state, item, Boolean(projectId) && (!project || Boolean(project.purged)));
  return { cause, ...CAUSES[cause], projectTitle: project?.title };
}

/** The headline of Sync status: `{ icon, tone, title, message }`. */
export function describeSyncStatus({
  isOffline,
  isLive,
  isStorageFull,
  waitingCount,
  failedCount,
}) {
  if (isStorageFull) {
    const message = 'Delete some photos, videos or apps from this phone. Syncing then carries on.';
    return { icon: 'alert-circle-outline', tone: 'red', title: 'Out of storage', message };
  }
  if (isOffline) {
    const message =
      'Keep working. Changes are saved on this phone and sync when you’re back online.';
    return { icon: 'cloud-offline-outline', tone: 'yellow', title: 'You’re offline', message };
  }
  if (failedCount > 0) {
    const message = 'Nothing is thrown away until you say so. Tap a change to see why.';
    return {
      icon: 'alert-circle-outline',
      tone: 'red',
      title: describeFailedCount(failedCount),
      message,
    };
  }
  if (waitingCount > 0 || !isLive) {
    const message = 'You can keep working while this finishes.';
    return { icon: 'sync-outline', tone: 'blue', title: 'Syncing…', message };
  }
  const message = 'Your work is saved online and reaches your other devices.';
  return { icon: 'cloud-done-outline', tone: 'green', title: 'Everything is synced', message };
}
