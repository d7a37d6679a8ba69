import { StyleSheet } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import ScrollContent from '../../../components/ScrollContent';
import { SPACING } from '../../../constants/layout';
import { selectHandoverChecklist } from '../../../domain/handover';
import { useIsOwner, useStableSelector } from '../../../hooks/useRecords';
import ChecklistSection from '../../checklists/components/ChecklistSection';
import OwnerCompletion from './OwnerCompletion';

export default function CompletionSegment({ project }) {
  const isOwner = useIsOwner();
  const checklist = useStableSelector((state) => selectHandoverChecklist(state, project.id));
  if (isOwner) return <OwnerCompletion project={project} checklist={checklist} />;
  return (
    <ScrollContent contentStyle={styles.content}>
      {checklist ? (
        <ChecklistSection project={project} checklist={checklist} />
      ) : (
        <EmptyState
          icon="flag-outline"
          tone="orange"
          title="No handover yet"
          message="When this job moves to Completion, its handover checklist appears here for you to tick."
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.xs } });
