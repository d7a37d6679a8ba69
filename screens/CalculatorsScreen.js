import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';
import CalculatorGroups from '../features/calculators/components/CalculatorGroups';

export default function CalculatorsScreen() {
  return (
    <Screen header={<TabHeader title="Calculators" />}>
      <CalculatorGroups />
    </Screen>
  );
}
