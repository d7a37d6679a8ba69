import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import WaitingInvitationNotice from '../features/invitations/components/WaitingInvitationNotice';
import AccountCard from '../features/settings/components/AccountCard';
import DataSection from '../features/settings/components/DataSection';
import DeleteAccountButton from '../features/settings/components/DeleteAccountButton';
import HelpSection from '../features/settings/components/HelpSection';
import UnitsSection from '../features/settings/components/UnitsSection';
import SignOutButton from '../features/syncStatus/components/SignOutButton';
import MembershipSection from '../features/team/components/MembershipSection';
import { useIsOwner } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';

export default function SettingsScreen() {
  const { SettingsExtension } = useServices();
  const isOwner = useIsOwner();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        <AccountCard />
        <WaitingInvitationNotice />
        {!isOwner && <MembershipSection />}
        <UnitsSection />
        <DataSection />
        <HelpSection />
        <SignOutButton />
        <DeleteAccountButton />
        {SettingsExtension && <SettingsExtension />}
      </ScrollContent>
    </Screen>
  );
}
