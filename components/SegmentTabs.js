import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { PAGE_MARGIN, SPACING, TOUCH_TARGET } from '../constants/layout';
import Text from './Text';
import Touchable from './Touchable';

const SPREAD_SEGMENT_COUNT = 4;

/** Underlined tabs. `segments` are `{ id, label }`. */
export default function SegmentTabs({ segments, value, onChange }) {
  const layout = segments.length >= SPREAD_SEGMENT_COUNT ? styles.spread : styles.packed;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={[styles.tabs, layout]}>
        {segments.map(({ id, label }) => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={id === value}
            style={[styles.tab, id === value && styles.selected]}
            onPress={() => onChange(id)}
          >
            <Text
              variant="action"
              maxFontSizeMultiplier={1.2}
              weight={id === value ? 'semibold' : 'medium'}
              color={id === value ? 'title' : 'muted'}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: PAGE_MARGIN },
  spread: { justifyContent: 'space-between', gap: SPACING.sm },
  packed: { gap: SPACING.xl },
  tab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: COLORS.transparent,
  },
  selected: { borderBottomColor: COLORS.accent },
});
