import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import DateTimeField from '../../../components/forms/DateTimeField';
import Field from '../../../components/forms/Field';
import SwitchRow from '../../../components/forms/SwitchRow';
import Row from '../../../components/Row';
import { getShiftedEnd } from '../../../domain/events';
import { addDaysToTime, setTimeOfDay } from '../../../domain/timeEntries';
import { useFormatters } from '../../../hooks/useFormatters';
import { countDaysBetween, toDateString } from '../../../utils/dates';

function InstantFields({ name, time, showsTime, error, onChange }) {
  const { formatDate, formatTime } = useFormatters();
  const date = toDateString(time);
  const changeDate = (nextDate) =>
    onChange(addDaysToTime(time, countDaysBetween(date, toDateString(nextDate))));
  return (
    <Field error={error}>
      <Row gap="md" align="flex-start">
        <DateTimeField
          mode="date"
          label={`${name} date`}
          date={new Date(time)}
          text={formatDate(date, 'weekdayShort')}
          style={styles.date}
          onChange={changeDate}
        />
        {showsTime && (
          <DateTimeField
            mode="time"
            label={`${name} time`}
            date={new Date(time)}
            text={formatTime(time)}
            style={styles.time}
            onChange={(clockTime) => onChange(setTimeOfDay(time, clockTime))}
          />
        )}
      </Row>
    </Field>
  );
}

/** Edits the form's local period. Moving the start moves the end with it. */
export default function EventPeriodFields({ form }) {
  const { control } = form;
  const [start, end, allDay] = useWatch({ control, name: ['start', 'end', 'allDay'] });
  const { errors } = useFormState({ control, name: 'end' });

  function changePeriod(fields) {
    for (const [name, value] of Object.entries(fields))
      form.setValue(name, value, { shouldDirty: true });
    form.trigger('end');
  }

  return (
    <>
      <SwitchRow
        label="All day"
        value={allDay}
        onChange={(value) => changePeriod({ allDay: value })}
      />
      <InstantFields
        name="Start"
        time={start}
        showsTime={!allDay}
        onChange={(time) => changePeriod({ start: time, end: getShiftedEnd({ start, end }, time) })}
      />
      <InstantFields
        name="End"
        time={end}
        showsTime={!allDay}
        error={errors.end?.message}
        onChange={(time) => changePeriod({ end: time })}
      />
    </>
  );
}

const styles = StyleSheet.create({ date: { flex: 5 }, time: { flex: 4 } });
