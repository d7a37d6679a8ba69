import { useCommand } from '../../../hooks/useCommand';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import * as commands from '../services/lifecycleCommands';
import { useActivationCommand } from './useActivationCommand';

/** The owner's stage moves, each confirmed by a haptic and a toast. Render `upgradeSheet`. */
export function useStageActions(project) {
  const { haptics } = useServices().device;
  const showToast = useToast();
  const runMove = useCommand(commands.moveToCompletion);
  const runRevert = useCommand(commands.revertStage);
  const runClose = useCommand(commands.closeProject);
  const { activate: runReopen, upgradeSheet } = useActivationCommand(commands.reopenProject);

  function confirmMove(message, action) {
    haptics.confirm();
    showToast({ message, action });
  }

  return {
    upgradeSheet,
    async moveToCompletion() {
      const undoAction = { label: 'Undo', onPress: () => runRevert(project) };
      if ((await runMove(project)).isSuccess) confirmMove('Moved to Completion', undoAction);
    },
    async closeProject() {
      if ((await runClose(project)).isSuccess) confirmMove('Project closed');
    },
    async reopenProject() {
      if (await runReopen(project)) confirmMove('Project reopened');
    },
  };
}
