import { selectRecord } from '../../../domain/records/selectors';
import { UserError } from '../../../utils/UserError';

/** The current record of a project, which another device may have closed or deleted. */
export function requireOpenProject(state, projectId) {
  const project = selectRecord(state, 'projects', projectId);
  if (!project) throw new UserError('This project has been deleted.');
  if (project.stage === 'closed') {
    throw new UserError('This project is closed. Reopen it to make changes.');
  }
  return project;
}
