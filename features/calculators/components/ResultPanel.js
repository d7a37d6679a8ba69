import { StyleSheet, View } from 'react-native';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { COLORS } from '../../../constants/colors';
import { PAGE_MARGIN, RADII, SPACING } from '../../../constants/layout';

const EMPTY_FIGURES = [{ label: 'Result', text: '–' }];
// The panel does not scroll, so it must leave room for a field above the keyboard.
const MAX_FONT_SCALE = 1.2;

function PanelText(props) {
  return (
    <Text
      variant="chip"
      weight="regular"
      color="onNavyMuted"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}

/** A calculator's `result` with its working, or the `prompt` for what is missing. */
export default function ResultPanel({ result, prompt }) {
  const figures = result?.figures ?? EMPTY_FIGURES;
  return (
    <View accessible aria-live="polite" style={styles.panel}>
      <Row gap="md" align="flex-end">
        {figures.map(({ label, text }) => (
          <View key={label} style={styles.figure}>
            <PanelText>{label}</PanelText>
            <PanelText
              variant="display"
              weight="bold"
              color={result ? 'onNavy' : 'onNavyMuted'}
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              style={figures.length === 1 ? styles.onlyValue : styles.pairedValue}
            >
              {text}
            </PanelText>
          </View>
        ))}
      </Row>
      {Boolean(result?.detail) && (
        <PanelText weight="medium" color="onNavy">
          {result.detail}
        </PanelText>
      )}
      <PanelText numberOfLines={2}>{result?.working ?? prompt}</PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 2,
    marginHorizontal: PAGE_MARGIN,
    marginTop: PAGE_MARGIN,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.navy,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
  onlyValue: { fontSize: 38, lineHeight: 48 },
  pairedValue: { fontSize: 26, lineHeight: 48 },
});
