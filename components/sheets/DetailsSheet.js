import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import Card from '../Card';
import Text from '../Text';
import Sheet from './Sheet';

/** A read-only record. `details` are `{ label, value, color }`; those without a value are skipped. */
export default function DetailsSheet({ details, children, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <Card>
        {details
          .filter(({ value }) => value)
          .map(({ label, value, color }) => (
            <View key={label} accessible style={styles.detail}>
              <Text variant="caption">{label}</Text>
              <Text variant="row" weight="regular" color={color}>
                {value}
              </Text>
            </View>
          ))}
      </Card>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
