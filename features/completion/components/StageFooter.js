import { useState } from 'react';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import { useStageActions } from '../../lifecycle/hooks/useStageActions';
import CloseProjectSheet from './CloseProjectSheet';

/** The project's next stage move. The callbacks lead from a blocked close to its fixes. */
export default function StageFooter({ project, onShowChecklist, onAddFeedback }) {
  const { moveToCompletion, closeProject, reopenProject, upgradeSheet } = useStageActions(project);
  const [isClosing, setIsClosing] = useState(false);
  const buttonsByStage = {
    completion: {
      label: 'Close project',
      icon: 'checkmark-circle-outline',
      onPress: () => setIsClosing(true),
    },
    closed: {
      label: 'Reopen project',
      icon: 'lock-open-outline',
      variant: 'secondary',
      onPress: reopenProject,
    },
  };
  const moveButton = {
    label: 'Move to Completion',
    icon: 'flag-outline',
    onPress: moveToCompletion,
  };
  return (
    <>
      <Footer>
        <Button {...(buttonsByStage[project.stage] ?? moveButton)} />
      </Footer>
      {isClosing && (
        <CloseProjectSheet
          project={project}
          onShowChecklist={onShowChecklist}
          onAddFeedback={onAddFeedback}
          onConfirm={closeProject}
          onClose={() => setIsClosing(false)}
        />
      )}
      {upgradeSheet}
    </>
  );
}
