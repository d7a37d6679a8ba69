import { selectHandoverItems } from '../../domain/handover';
import { toggleChecklistItem } from '../../features/checklists/services/checklistCommands';
import { saveClientFeedback } from '../../features/completion/services/completionCommands';
import { moveToCompletion } from '../../features/lifecycle/services/lifecycleCommands';

/** Takes `project` to Completion and does all that closing needs. Resolves to the ticked items. */
export async function completeHandover(workspace, project) {
  await moveToCompletion(workspace, project);
  const items = selectHandoverItems(workspace.store.getState(), project.id);
  for (const item of items) await toggleChecklistItem(workspace, item);
  await saveClientFeedback(workspace, project, { rating: 5 });
  return items;
}
