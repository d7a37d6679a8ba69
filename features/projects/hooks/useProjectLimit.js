import { useState } from 'react';
import { selectCanActivateProject } from '../../../domain/plans';
import { useWorkspace } from '../../../hooks/useSession';
import UpgradeSheet from '../../plans/components/UpgradeSheet';

/** `checkProjectLimit()` returns whether a project may be added, and opens `upgradeSheet` if not. */
export function useProjectLimit() {
  const { store } = useWorkspace();
  const [isUpgrading, setIsUpgrading] = useState(false);

  function checkProjectLimit() {
    const isAllowed = selectCanActivateProject(store.getState());
    setIsUpgrading(!isAllowed);
    return isAllowed;
  }

  const upgradeSheet = isUpgrading && (
    <UpgradeSheet reason="projects" onClose={() => setIsUpgrading(false)} />
  );
  return { checkProjectLimit, upgradeSheet };
}
