import { COMPANY_PARTITION } from '../../domain/collections';
import { FREE_PLAN_LIMITS, hasProPlan } from '../../domain/plans';
import { applyPatch, mergeRecord } from '../../domain/records/mergeRecord';
import { selectCompany } from '../../domain/records/selectors';
import { isProjectActive } from '../../domain/stages';

// The rules enforce the free plan through the company's `activeProjectIds`.

/** How `entry` changes the company's list of active projects, or null. */
export function getActivityChange(entry, store, writes) {
  for (const patch of entry.patches) {
    if (patch.collection !== 'projects') continue;
    const confirmed = store.getConfirmedRecord(patch);
    const planned = writes.get(patch.path)?.record;
    const before =
      confirmed && planned ? mergeRecord('projects', confirmed, planned) : (confirmed ?? planned);
    const after = applyPatch(before, patch);
    const isActive = Boolean(after) && isProjectActive(after);
    if (isActive !== (Boolean(before) && isProjectActive(before))) {
      return { companyPath: `companies/${entry.companyId}`, projectId: patch.id, isActive };
    }
  }
  return null;
}

export function exceedsPlanLimit(state, { activityChange }) {
  const company = selectCompany(state);
  if (!company || !activityChange?.isActive || hasProPlan(company)) return false;
  const otherIds = company.activeProjectIds.filter((id) => id !== activityChange.projectId);
  return otherIds.length >= FREE_PLAN_LIMITS.activeProjectCount;
}

/**
 * A batch that unlists one inactive project, or null. One stays listed, and uses up the plan, when
 * a device reopens a project while another deletes it.
 */
export function planActiveListRepair(store, { activityChange }) {
  const company = selectCompany(store.getState());
  const projectId = company.activeProjectIds.find((id) => {
    const reference = { partitionId: COMPANY_PARTITION, collection: 'projects', id };
    const project = store.getConfirmedRecord(reference);
    return project && !isProjectActive(project);
  });
  if (!projectId) return null;
  return {
    entries: [],
    writes: [],
    activityChange: { ...activityChange, projectId, isActive: false },
  };
}
