import { selectChecklistItems, selectGeneralChecklists } from '../../../domain/checklists';
import { selectRecords } from '../../../domain/records/selectors';
import { sortItems } from '../../../utils/collections';
import { formatCount, joinCaption } from '../../../utils/text';

/** Picker options for the non-empty checklists of other loaded projects, newest project first. */
export function selectCopyOptions(state, projectId) {
  const otherProjects = selectRecords(state, 'projects').filter(({ id }) => id !== projectId);
  return sortItems(otherProjects, (project) => -project.createdAt).flatMap((project) =>
    selectGeneralChecklists(state, project.id).flatMap((checklist) => {
      const itemCount = selectChecklistItems(state, checklist).length;
      const subtitle = joinCaption(project.title, formatCount(itemCount, 'item'));
      return itemCount > 0
        ? [{ id: checklist.id, label: checklist.title, subtitle, checklist }]
        : [];
    }),
  );
}
