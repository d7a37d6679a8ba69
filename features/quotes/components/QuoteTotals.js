import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { usePriceFormatters } from '../../../hooks/usePriceFormatters';

// Below this height, in unscaled points, a third row would leave too little room for the lines.
const MIN_HEIGHT_FOR_THREE_ROWS = 700;

function AmountRow({ label, amount, variant = 'caption' }) {
  return (
    <Row accessible justify="space-between" testID={`amount-${label}`}>
      <Text variant={variant} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text variant={variant} maxFontSizeMultiplier={1.4} isTabular>
        {amount}
      </Text>
    </Row>
  );
}

export default function QuoteTotals({ totals, details: { currency, taxRatePct } }) {
  const { formatAmount, formatTaxLabel } = usePriceFormatters(currency);
  const { height, fontScale } = useWindowDimensions();
  const parts = (
    <>
      <AmountRow label="Subtotal" amount={formatAmount(totals.subtotal)} />
      <AmountRow label={formatTaxLabel(taxRatePct)} amount={formatAmount(totals.tax)} />
    </>
  );
  return (
    <View style={styles.totals}>
      {height / fontScale < MIN_HEIGHT_FOR_THREE_ROWS ? (
        <Row wraps justify="space-between" style={styles.compactParts}>
          {parts}
        </Row>
      ) : (
        parts
      )}
      <AmountRow label="Total" amount={formatAmount(totals.total)} variant="title" />
    </View>
  );
}

const styles = StyleSheet.create({ totals: { gap: 2 }, compactParts: { rowGap: 0 } });
