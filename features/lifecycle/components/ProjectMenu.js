import { useNavigation } from '@react-navigation/native';
import MenuSheet from '../../../components/sheets/MenuSheet';
import { RETENTION_DAY_COUNT } from '../../../domain/deletedProjects';
import { useDeleteProject } from '../hooks/useDeleteProject';
import { useStageActions } from '../hooks/useStageActions';

/** The owner's project options. It stays mounted while closed, to host the upgrade sheet. */
export default function ProjectMenu({ project, isOpen, onClose, onSegmentChange }) {
  const navigation = useNavigation();
  const deleteProject = useDeleteProject();
  const { moveToCompletion, reopenProject, upgradeSheet } = useStageActions(project);
  const isClosed = project.stage === 'closed';
  const isBeforeCompletion = !isClosed && project.stage !== 'completion';

  function startHandover() {
    onSegmentChange('completion');
    moveToCompletion();
  }

  const actions = [
    !isClosed && {
      label: 'Edit project',
      subtitle: 'Title, address, client and dates',
      icon: 'create-outline',
      onPress: () => navigation.navigate('ProjectForm', { projectId: project.id }),
    },
    isBeforeCompletion && {
      label: 'Move to Completion',
      subtitle: 'Start the handover',
      icon: 'flag-outline',
      onPress: startHandover,
    },
    isClosed && {
      label: 'Reopen project',
      subtitle: 'Back to Completion, to make changes',
      icon: 'lock-open-outline',
      onPress: reopenProject,
    },
    {
      label: 'Delete project',
      subtitle: `You can restore it for ${RETENTION_DAY_COUNT} days`,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteProject(project),
    },
  ];
  return (
    <>
      {isOpen && <MenuSheet title={project.title} actions={actions} onClose={onClose} />}
      {upgradeSheet}
    </>
  );
}
