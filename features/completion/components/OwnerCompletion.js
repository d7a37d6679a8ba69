import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Notice from '../../../components/Notice';
import ScrollContent from '../../../components/ScrollContent';
import { SPACING } from '../../../constants/layout';
import { selectFeedback } from '../../../domain/handover';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useStableSelector } from '../../../hooks/useRecords';
import FeedbackSection from './FeedbackSection';
import FeedbackSheet from './FeedbackSheet';
import HandoverChecklist from './HandoverChecklist';
import HandoverSection from './HandoverSection';
import ReviewNotesSection from './ReviewNotesSection';
import StageFooter from './StageFooter';

/** `checklist` is the handover checklist, once it has been started. */
export default function OwnerCompletion({ project, checklist }) {
  const { canManage } = useProjectAccess(project);
  const feedback = useStableSelector((state) => selectFeedback(state, project.id));
  const [isEditingFeedback, setIsEditingFeedback] = useState(false);
  const scrollView = useRef(null);
  const sectionProps = { project, feedback, canManage };
  return (
    <>
      <ScrollContent ref={scrollView} gap="sm" contentStyle={styles.content}>
        {!canManage && (
          <Notice
            icon="lock-closed-outline"
            message="This project is closed. Reopen it to make changes."
            style={styles.notice}
          />
        )}
        <HandoverChecklist project={project} checklist={checklist} canManage={canManage} />
        <FeedbackSection {...sectionProps} onEdit={() => setIsEditingFeedback(true)} />
        <HandoverSection {...sectionProps} />
        <ReviewNotesSection {...sectionProps} />
      </ScrollContent>
      <StageFooter
        project={project}
        onShowChecklist={() => scrollView.current.scrollTo({ y: 0 })}
        onAddFeedback={() => setIsEditingFeedback(true)}
      />
      {isEditingFeedback && (
        <FeedbackSheet
          project={project}
          feedback={feedback}
          onClose={() => setIsEditingFeedback(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs },
  notice: { marginTop: SPACING.md },
});
