import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { CONTROL_HEIGHT } from '../../../constants/layout';
import { formatCount } from '../../../utils/text';

export const RATING_LABELS = { 1: 'Poor', 2: 'Fair', 3: 'Good', 4: 'Very good', 5: 'Excellent' };
const RATINGS = Object.keys(RATING_LABELS).map(Number);

function Star({ isFilled, size }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      color={isFilled ? 'amber' : 'icon'}
      size={size}
    />
  );
}

/** Shows `rating`, 1 to 5 or null. With `onChange` each star is a button. */
export default function RatingStars({ rating, onChange }) {
  if (!onChange) {
    return (
      <Row gap="xs" accessible role="img" aria-label={`${rating} out of ${RATINGS.length} stars`}>
        {RATINGS.map((value) => (
          <Star key={value} isFilled={value <= rating} size={20} />
        ))}
      </Row>
    );
  }
  return (
    <Row gap="xs" role="radiogroup" aria-label="Rating">
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={formatCount(value, 'star')}
          aria-checked={value === rating}
          style={styles.button}
          onPress={() => onChange(value)}
        >
          <Star isFilled={value <= rating} size={34} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
