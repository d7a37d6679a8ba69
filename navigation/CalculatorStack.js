import CalculatorScreen from '../screens/CalculatorScreen';
import CalculatorsScreen from '../screens/CalculatorsScreen';
import RouteStack from './RouteStack';

const ROUTES = { CalculatorList: CalculatorsScreen, Calculator: CalculatorScreen };

/** A stack inside the tab, so a calculator stays open while the user checks another tab. */
export default function CalculatorStack() {
  return <RouteStack routes={ROUTES} />;
}
