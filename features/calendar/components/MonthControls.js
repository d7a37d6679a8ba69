import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { SPACING } from '../../../constants/layout';

function ControlButton(props) {
  return <IconButton size={20} color="secondary" {...props} />;
}

export default function MonthControls({ onShowToday, onShiftMonth }) {
  return (
    <View style={styles.controls}>
      {onShowToday && (
        <ControlButton icon="today-outline" label="Today" color="accent" onPress={onShowToday} />
      )}
      <ControlButton icon="chevron-back" label="Previous month" onPress={() => onShiftMonth(-1)} />
      <ControlButton icon="chevron-forward" label="Next month" onPress={() => onShiftMonth(1)} />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', paddingRight: SPACING.md } });
