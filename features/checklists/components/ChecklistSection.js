import Card from '../../../components/Card';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { selectChecklistItems } from '../../../domain/checklists';
import { selectProgress } from '../../../domain/projectProgress';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useSelector, useStableSelector } from '../../../hooks/useRecords';
import { useRecordSheet } from '../../../hooks/useRecordSheet';
import ChecklistItemRow from './ChecklistItemRow';
import ChecklistItemSheet from './ChecklistItemSheet';

/** One saved checklist as a section of a scrolling screen, with ticking, adding and editing. */
export default function ChecklistSection({ project, checklist, title = checklist.title }) {
  const { canManage, canContribute } = useProjectAccess(project);
  const items = useStableSelector((state) => selectChecklistItems(state, checklist));
  const doneCount = useSelector((state) => selectProgress(state, project.id, items).doneCount);
  const sheet = useRecordSheet(items);
  return (
    <Section
      title={title}
      detail={items.length > 0 && `${doneCount} of ${items.length}`}
      action={
        canManage && {
          label: 'Add',
          accessibilityLabel: `Add to ${title}`,
          onPress: sheet.openNewRecord,
        }
      }
    >
      <Card isPadded={items.length === 0}>
        {items.length === 0 && <Text color="muted">Nothing on this checklist yet.</Text>}
        {items.map((item) => (
          <ChecklistItemRow
            key={item.id}
            item={item}
            canTick={canContribute}
            onEdit={canManage && sheet.openRecord}
          />
        ))}
      </Card>
      {canManage && sheet.isOpen && (
        <ChecklistItemSheet checklist={checklist} item={sheet.record} onClose={sheet.close} />
      )}
    </Section>
  );
}
