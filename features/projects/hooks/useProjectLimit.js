import { useState } from 'react';
import { selectCanActivateProject } from '../../../domain/plans';
import { useWorkspace } from '../../../hooks/useSession';
import UpgradeSheet from '../../plans/components/UpgradeSheet';

/**
 * `checkProjectLimit(onUpgraded)` returns whether a project may be added. If not, it opens
 * `upgradeSheet`, and a purchase there calls the optional `onUpgraded`.
 */
export function useProjectLimit() {
  const { store } = useWorkspace();
  const [upgradeRequest, setUpgradeRequest] = useState(null);
  const closeSheet = () => setUpgradeRequest(null);

  function checkProjectLimit(onUpgraded) {
    const isAllowed = selectCanActivateProject(store.getState());
    setUpgradeRequest(isAllowed ? null : { onUpgraded });
    return isAllowed;
  }

  function handleUpgrade() {
    closeSheet();
    upgradeRequest.onUpgraded?.();
  }

  const upgradeSheet = upgradeRequest && (
    <UpgradeSheet reason="projects" onUpgraded={handleUpgrade} onClose={closeSheet} />
  );
  return { checkProjectLimit, upgradeSheet };
}
