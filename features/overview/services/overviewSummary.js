import { selectChecklistProgress, selectGeneralChecklists } from '../../../domain/checklists';
import { selectRecords } from '../../../domain/records/selectors';
import { formatDuration, sumEntryMinutes } from '../../../domain/timeEntries';
import { formatCount } from '../../../utils/text';

function describeChecklists(state, projectId) {
  const checklists = selectGeneralChecklists(state, projectId);
  if (checklists.length === 0) return 'None yet';
  const { doneCount, totalCount } = selectChecklistProgress(state, projectId, checklists);
  return totalCount === 0 ? 'No items yet' : `${doneCount} of ${totalCount} ticked`;
}

function describeMaterials(materials) {
  if (materials.length === 0) return 'None yet';
  const toBuyCount = materials.filter((material) => !material.purchased).length;
  return toBuyCount === 0 ? 'All bought' : `${toBuyCount} still to buy`;
}

function describeTime(entries) {
  if (entries.length === 0) return 'Nothing logged';
  const hasFinishedEntry = entries.some((entry) => entry.end !== null);
  return hasFinishedEntry ? formatDuration(sumEntryMinutes(entries)) : 'Timer running';
}

/** One caption for each of the overview's lists, by route name. */
export function selectListCaptions(state, projectId) {
  const fileCount = selectRecords(state, 'files', projectId).length;
  return {
    Checklists: describeChecklists(state, projectId),
    Materials: describeMaterials(selectRecords(state, 'materialItems', projectId)),
    Files: fileCount === 0 ? 'None yet' : formatCount(fileCount, 'document'),
    TimeLog: describeTime(selectRecords(state, 'timeEntries', projectId)),
  };
}
