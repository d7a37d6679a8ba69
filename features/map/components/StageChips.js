import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import { STAGE_TONES } from '../../../constants/colors';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { STAGE_IDS, STAGES } from '../../../domain/stages';

export default function StageChips({ search, onChange }) {
  const { filter, countsByFilter, hasQuery } = search;
  const renderChip = (id, label) => (
    <Chip
      key={id}
      label={`${label} ${countsByFilter[id]}`}
      dotTone={STAGE_TONES[id]}
      isSelected={id === filter}
      isFloating
      onPress={() => onChange(id)}
    />
  );
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Stage"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {renderChip('all', hasQuery ? 'All' : 'Active')}
      {STAGE_IDS.filter((stage) => stage === filter || countsByFilter[stage] > 0).map((stage) =>
        renderChip(stage, STAGES[stage].label),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A ScrollView clips, so it extends past the chips to hold their shadows.
  scroll: { flexGrow: 0, marginVertical: -SPACING.md },
  chips: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
});
