import { StyleSheet, View } from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { COLORS } from '../constants/colors';
import { SPACING } from '../constants/layout';
import RunningTimerBar from '../features/time/components/RunningTimerBar';

const TAB_ICONS = {
  Map: 'map',
  Calendar: 'calendar',
  Team: 'people',
  Calculators: 'calculator',
  Community: 'chatbubbles',
};

export default function TabBar({ state, navigation, insets }) {
  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <RunningTimerBar />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'onNavy' : 'onNavyMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => selectTab(route)}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
              <Icon
                name={TAB_ICONS[route.name] + (isSelected ? '' : '-outline')}
                size={22}
                color={color}
              />
              <Text
                variant="badge"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: COLORS.navy },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    minHeight: 56,
    alignItems: 'center',
    gap: 2,
    paddingBottom: 6,
  },
  indicator: {
    width: 32,
    height: 3,
    marginBottom: SPACING.xs,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  selectedIndicator: { backgroundColor: COLORS.accent },
  label: { minWidth: 52, textAlign: 'center', fontSize: 11.5 },
});
