import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import CommunityGuidelines from '../features/community/components/CommunityGuidelines';

export default function CommunityGuidelinesScreen() {
  return (
    <Screen header={<ScreenHeader title="Community guidelines" />}>
      <CommunityGuidelines />
    </Screen>
  );
}
