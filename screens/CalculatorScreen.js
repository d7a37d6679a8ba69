import { StyleSheet } from 'react-native';
import Badge from '../components/Badge';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import Touchable from '../components/Touchable';
import { SPACING, TOUCH_TARGET } from '../constants/layout';
import { CALCULATORS } from '../domain/calculators';
import CalculatorForm from '../features/calculators/components/CalculatorForm';
import { useUser } from '../hooks/useRecords';

const UNIT_LABELS = { metric: 'Metric', imperial: 'Imperial' };

export default function CalculatorScreen({ route, navigation }) {
  const calculator = CALCULATORS[route.params.calculatorId];
  const units = useUser()?.units ?? 'metric';
  const header = (
    <ScreenHeader title={calculator.title}>
      <Touchable
        aria-label={`${UNIT_LABELS[units]} units. Change in Settings`}
        style={styles.units}
        onPress={() => navigation.navigate('Settings')}
      >
        <Badge label={UNIT_LABELS[units]} />
      </Touchable>
    </ScreenHeader>
  );
  // Nothing here needs a connection, and the keyboard leaves no room for the banner.
  return (
    <Screen header={header} showsSyncBanner={false}>
      <CalculatorForm key={`${calculator.id}:${units}`} calculator={calculator} units={units} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  units: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
