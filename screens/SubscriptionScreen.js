import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import SubscriptionDetails from '../features/plans/components/SubscriptionDetails';

export default function SubscriptionScreen() {
  return (
    <Screen header={<ScreenHeader title="Subscription" />}>
      <ScrollContent>
        <SubscriptionDetails />
      </ScrollContent>
    </Screen>
  );
}
