import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import DateTimeField from '../../../components/forms/DateTimeField';
import Field from '../../../components/forms/Field';
import Row from '../../../components/Row';
import { addDaysToTime, setTimeOfDay } from '../../../domain/timeEntries';
import { useFormatters } from '../../../hooks/useFormatters';
import { countDaysBetween, toDateString } from '../../../utils/dates';

/** A day and a time for one value in epoch milliseconds. `onDayShift(dayCount)` follows a new day. */
export default function FormMomentField({ form, name, label, onDayShift }) {
  const { formatRelativeDate, formatTime } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name });
  const time = field.value;

  function changeDay(date) {
    const dayCount = countDaysBetween(toDateString(time), toDateString(date));
    onDayShift?.(dayCount);
    field.onChange(addDaysToTime(time, dayCount));
  }

  return (
    <Field error={fieldState.error?.message}>
      <Row gap="md" align="flex-start">
        <DateTimeField
          mode="date"
          label={`${label} date`}
          date={new Date(time)}
          text={formatRelativeDate(toDateString(time))}
          style={styles.day}
          onChange={changeDay}
        />
        <DateTimeField
          mode="time"
          label={`${label} time`}
          date={new Date(time)}
          text={formatTime(time)}
          style={styles.time}
          onChange={(clockTime) => field.onChange(setTimeOfDay(time, clockTime))}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ day: { flex: 4 }, time: { flex: 3 } });
