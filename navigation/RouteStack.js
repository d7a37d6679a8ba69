import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

/** A stack of `routes`, an object of screen components by name. The first is the initial route. */
export default function RouteStack({ routes }) {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation, cardStyle: { flex: 1 } }}>
      {Object.entries(routes).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
