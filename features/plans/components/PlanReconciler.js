import { useEffect } from 'react';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useWorkspace } from '../../../hooks/useSession';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { reconcilePlan } from '../services/planCommands';

/** Checks the store each time sync connects, which includes each return to the foreground. */
export default function PlanReconciler() {
  const workspace = useWorkspace();
  const reportUnexpectedError = useErrorMessage();
  const isLive = useSyncStatus((status) => status.isLive);
  useEffect(() => {
    // The user asked for nothing, so a refusal is not shown. Restore purchases explains it.
    if (isLive) reconcilePlan(workspace).catch(reportUnexpectedError);
  }, [isLive, workspace, reportUnexpectedError]);
  return null;
}
