import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import DataSection from '../features/settings/components/DataSection';
import UnitsSection from '../features/settings/components/UnitsSection';
import SignOutButton from '../features/syncStatus/components/SignOutButton';
import { useServices } from '../hooks/useServices';

export default function SettingsScreen() {
  const { SettingsExtension } = useServices();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        <UnitsSection />
        <DataSection />
        <SignOutButton />
        {SettingsExtension && <SettingsExtension />}
      </ScrollContent>
    </Screen>
  );
}
