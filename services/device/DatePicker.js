import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/sheets/Sheet';
import { COLORS } from '../../constants/colors';

/** Open for as long as it is mounted. `mode` is 'date' or 'time'; `value` is a Date. */
export default function DatePicker({ title, mode, value, onSelect, onClose }) {
  const [date, setDate] = useState(value);
  // Android shows its own dialog; iOS draws the picker inline.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={date}
        onValueChange={(event, selectedDate) => onSelect(selectedDate)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} isLocked onClose={onClose}>
      <DateTimePicker
        mode={mode}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="light"
        accentColor={COLORS.accent}
        style={styles.picker}
        onValueChange={(event, selectedDate) => setDate(selectedDate)}
      />
      <Button label="Done" onPress={() => onSelect(date)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
