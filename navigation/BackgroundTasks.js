import SetupLogoReconciler from '../features/company/components/SetupLogoReconciler';
import PhotoRecovery from '../features/photos/components/PhotoRecovery';
import PlanReconciler from '../features/plans/components/PlanReconciler';
import QuoteReconciler from '../features/quotes/components/QuoteReconciler';
import SyncAlerts from '../features/syncStatus/components/SyncAlerts';
import TimerWatcher from '../features/time/components/TimerWatcher';
import { useIsOwner } from '../hooks/useRecords';

/** Components that react to the store whichever screen is open. */
export default function BackgroundTasks() {
  const isOwner = useIsOwner();
  return (
    <>
      <SyncAlerts />
      <PhotoRecovery />
      <TimerWatcher />
      {isOwner && <QuoteReconciler />}
      {isOwner && <PlanReconciler />}
      {isOwner && <SetupLogoReconciler />}
    </>
  );
}
