import { selectCurrentMembers } from './members';
import { selectCompany, selectRecords } from './records/selectors';
import { isProjectActive } from './stages';

export const FREE_PLAN_LIMITS = { activeProjectCount: 3, collaboratorCount: 1 };

export function hasProPlan(company, now = Date.now()) {
  return company?.plan === 'pro' && (company.planExpiresAt === null || company.planExpiresAt > now);
}

export function selectActiveProjectCount(state) {
  return selectRecords(state, 'projects').filter(isProjectActive).length;
}

/** Whether one more project may be created, reopened or restored. */
export function selectCanActivateProject(state) {
  return (
    hasProPlan(selectCompany(state)) ||
    selectActiveProjectCount(state) < FREE_PLAN_LIMITS.activeProjectCount
  );
}

/** Invited and active collaborators both count toward the limit. */
export function selectCollaboratorCount(state) {
  return selectCurrentMembers(state).filter((member) => member.role === 'collaborator').length;
}

export function selectCanInviteCollaborator(state) {
  return (
    hasProPlan(selectCompany(state)) ||
    selectCollaboratorCount(state) < FREE_PLAN_LIMITS.collaboratorCount
  );
}
