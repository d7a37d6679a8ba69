import { useCallback, useState } from 'react';
import { useCommand } from '../../../hooks/useCommand';
import UpgradeSheet from '../../plans/components/UpgradeSheet';
import { ProjectLimitError } from '../services/lifecycleCommands';

/**
 * Binds `command(workspace, project)`, which may exceed the free plan. `activate(project)` resolves
 * to whether it ran. Render `upgradeSheet`, which opens at the limit.
 */
export function useActivationCommand(command) {
  const [isAtLimit, setIsAtLimit] = useState(false);
  const runWithinLimit = useCallback(
    async (workspace, project) => {
      try {
        await command(workspace, project);
        return true;
      } catch (error) {
        if (!(error instanceof ProjectLimitError)) throw error;
        setIsAtLimit(true);
        return false;
      }
    },
    [command],
  );
  const run = useCommand(runWithinLimit);
  return {
    activate: async (project) => Boolean((await run(project)).value),
    upgradeSheet: isAtLimit && (
      <UpgradeSheet reason="projects" onClose={() => setIsAtLimit(false)} />
    ),
  };
}
