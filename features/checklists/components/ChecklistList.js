import { StyleSheet } from 'react-native';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import ProjectSubscreen from '../../../components/ProjectSubscreen';
import TextButton from '../../../components/TextButton';
import { CONTROL_HEIGHT, SPACING } from '../../../constants/layout';
import { selectChecklistItems, selectGeneralChecklists } from '../../../domain/checklists';
import { selectProgress } from '../../../domain/projectProgress';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useSelector } from '../../../hooks/useRecords';
import { useRecordSheet } from '../../../hooks/useRecordSheet';
import ChecklistItemRow from './ChecklistItemRow';
import ChecklistItemSheet from './ChecklistItemSheet';
import ChecklistTitleSheet from './ChecklistTitleSheet';
import NewChecklistButton from './NewChecklistButton';

/** `[{ checklist, items, doneCount }]`, newest first so that a new checklist is in view. */
function useChecklistSections(projectId) {
  const checklists = useSelector((state) => selectGeneralChecklists(state, projectId).reverse());
  const itemLists = useSelector((state) =>
    checklists.map((checklist) => selectChecklistItems(state, checklist)),
  );
  const doneCounts = useSelector((state) =>
    itemLists.map((items) => selectProgress(state, projectId, items).doneCount),
  );
  return checklists.map((checklist, index) => ({
    checklist,
    items: itemLists[index],
    doneCount: doneCounts[index],
  }));
}

export default function ChecklistList({ project }) {
  const { canManage, canContribute } = useProjectAccess(project);
  const sections = useChecklistSections(project.id);
  const checklists = sections.map(({ checklist }) => checklist);
  const titleSheet = useRecordSheet(checklists);
  const newItemSheet = useRecordSheet(checklists);
  const itemSheet = useRecordSheet(sections.flatMap(({ items }) => items));

  function listRows({ checklist, items, doneCount }) {
    const sectionHeader = {
      title: checklist.title,
      detail: items.length > 0 ? `${doneCount} of ${items.length}` : 'No items',
      action: canManage && {
        label: 'Edit',
        accessibilityLabel: `Edit ${checklist.title}`,
        onPress: () => titleSheet.openRecord(checklist),
      },
    };
    const addRows = canManage ? [{ id: `add:${checklist.id}`, addsTo: checklist }] : [];
    return [{ id: checklist.id, sectionHeader }, ...items, ...addRows];
  }

  const renderRow = (row) =>
    row.addsTo ? (
      <TextButton
        label="Add item"
        aria-label={`Add to ${row.addsTo.title}`}
        icon="add"
        style={styles.addRow}
        onPress={() => newItemSheet.openRecord(row.addsTo)}
      />
    ) : (
      <ChecklistItemRow
        item={row}
        canTick={canContribute}
        onEdit={canManage && itemSheet.openRecord}
      />
    );

  return (
    <ProjectSubscreen
      project={project}
      title="Checklists"
      footer={canManage && <NewChecklistButton project={project} />}
    >
      <CardList
        items={sections.flatMap(listRows)}
        renderRow={renderRow}
        ListEmptyComponent={
          <EmptyState
            icon="checkbox-outline"
            tone="green"
            title="No checklists"
            message={
              canManage
                ? 'Start from a template for your trade, copy one from another project, or write your own.'
                : 'Checks for this project appear here.'
            }
          />
        }
      />
      {canManage && titleSheet.isOpen && (
        <ChecklistTitleSheet checklist={titleSheet.record} onClose={titleSheet.close} />
      )}
      {canManage && newItemSheet.isOpen && (
        <ChecklistItemSheet checklist={newItemSheet.record} onClose={newItemSheet.close} />
      )}
      {canManage && itemSheet.isOpen && (
        <ChecklistItemSheet item={itemSheet.record} onClose={itemSheet.close} />
      )}
    </ProjectSubscreen>
  );
}

const styles = StyleSheet.create({
  addRow: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'flex-start',
    gap: 17,
    paddingHorizontal: SPACING.lg + 1,
  },
});
