import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import TextButton from '../../../components/TextButton';
import { SPACING } from '../../../constants/layout';

export default function MonthControls({ onShowToday, onShiftMonth }) {
  return (
    <View style={styles.controls}>
      {onShowToday && <TextButton label="Today" onPress={onShowToday} />}
      <IconButton
        icon="chevron-back"
        label="Previous month"
        size={20}
        color="secondary"
        onPress={() => onShiftMonth(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next month"
        size={20}
        color="secondary"
        onPress={() => onShiftMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', paddingRight: SPACING.md } });
