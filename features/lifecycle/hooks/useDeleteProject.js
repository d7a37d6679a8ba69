import { useNavigation } from '@react-navigation/native';
import { useCommand } from '../../../hooks/useCommand';
import { useToast } from '../../../hooks/useToast';
import { deleteProject, restoreProject } from '../services/lifecycleCommands';

/** Returns a function that soft-deletes a project, leaves its screens and offers Undo. */
export function useDeleteProject() {
  const navigation = useNavigation();
  const showToast = useToast();
  const runDelete = useCommand(deleteProject);
  const runRestore = useCommand(restoreProject);

  return async (project) => {
    if (!(await runDelete(project)).isSuccess) return;
    navigation.popTo('Tabs');
    showToast({
      message: `Deleted “${project.title}”`,
      action: { label: 'Undo', onPress: () => runRestore(project) },
    });
  };
}
