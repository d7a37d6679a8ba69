import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/layout';

const BENEFITS = [
  'Unlimited active projects',
  'Unlimited collaborators',
  'One price for the whole crew',
];

/** What Pro gives, with the price when there is an `offer`. */
export default function ProBenefits({ offer }) {
  return (
    <View style={styles.panel}>
      <Row justify="space-between" align="baseline" wraps>
        <Text variant="heading" color="onNavy">
          Setout Pro
        </Text>
        {offer && (
          <Text variant="section" color="onNavy" isTabular>
            {`${offer.price} a ${offer.period}`}
          </Text>
        )}
      </Row>
      {BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <Icon name="checkmark-circle" size={18} color="onNavyAccent" />
          <Text color="onNavy" style={styles.benefit}>
            {benefit}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.navy,
  },
  benefit: { flex: 1 },
});
