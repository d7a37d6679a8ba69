import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsOwner } from '../hooks/useRecords';
import CalendarScreen from '../screens/CalendarScreen';
import CommunityScreen from '../screens/CommunityScreen';
import MapScreen from '../screens/MapScreen';
import TeamScreen from '../screens/TeamScreen';
import BackgroundTasks from './BackgroundTasks';
import CalculatorStack from './CalculatorStack';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function MainTabs() {
  const isOwner = useIsOwner();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        {isOwner && <Tab.Screen name="Team" component={TeamScreen} />}
        <Tab.Screen name="Calculators" component={CalculatorStack} />
        <Tab.Screen name="Community" component={CommunityScreen} />
      </Tab.Navigator>
      <BackgroundTasks />
    </>
  );
}
