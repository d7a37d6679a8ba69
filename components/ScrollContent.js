import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_MARGIN, SPACING } from '../constants/layout';

/** The scrolling body of a screen, with page margins. `gap` is a key of SPACING. */
export default function ScrollContent({ gap = 'md', contentStyle, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={styles.scroll}
      contentContainerStyle={[styles.content, { gap: SPACING[gap] }, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { padding: PAGE_MARGIN, paddingBottom: SPACING.xl },
});
