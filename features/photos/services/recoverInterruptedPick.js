import { selectRecord } from '../../../domain/records/selectors';
import { formatCount } from '../../../utils/text';
import { UserError } from '../../../utils/UserError';
import { addFloorplan } from '../../floorplans/services/floorplanCommands';
import { takeInterruptedPick } from './imagePicking';
import { addPhotos } from './photoCommands';

/** Saves what an interrupted pick returned. Resolves to a message for the user, or to null. */
export async function recoverInterruptedPick(workspace) {
  const interrupted = await takeInterruptedPick(workspace);
  if (!interrupted) return null;
  const { target, pick } = interrupted;
  const project = selectRecord(workspace.store.getState(), 'projects', target.projectId);
  if (!project) throw new UserError('Your last photo wasn’t saved: its project is no longer here.');

  if (target.collection === 'floorplans') {
    await addFloorplan(workspace, project.id, pick.uris[0]);
    return `Added your floorplan to “${project.title}”`;
  }
  await addPhotos(workspace, project, pick);
  return `Added ${formatCount(pick.uris.length, 'photo')} to “${project.title}”`;
}
