import AccountLoading from '../features/accounts/components/AccountLoading';
import InvitationGate from '../features/invitations/components/InvitationGate';
import { useUser } from '../hooks/useRecords';
import { useSyncStatus } from '../hooks/useSyncStatus';

export default function OnboardingScreen() {
  const user = useUser();
  const hasConfirmedUser = useSyncStatus((status) => status.hasConfirmedUser);
  // Only the server can say that a user has no company. An empty cache cannot.
  if (!hasConfirmedUser || user?.companyId) return <AccountLoading />;
  return <InvitationGate />;
}
