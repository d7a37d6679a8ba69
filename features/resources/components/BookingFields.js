import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import FormChipField from '../../../components/forms/FormChipField';
import FormDateField from '../../../components/forms/FormDateField';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
import { RESOURCE_KINDS, selectResourceSuggestions } from '../../../domain/bookings';
import { useSelector } from '../../../hooks/useRecords';
import { toDateString } from '../../../utils/dates';
import ConflictNotice from './ConflictNotice';

const MAX_SUGGESTION_COUNT = 3;
const KIND_OPTIONS = Object.entries(RESOURCE_KINDS).map(([id, kind]) => ({ id, ...kind }));

export default function BookingFields({ form, projectId }) {
  const values = useWatch({ control: form.control });
  // A conflict is found by name, so reusing a name matters.
  const suggestions = useSelector((state) =>
    selectResourceSuggestions(state, values.name).slice(0, MAX_SUGGESTION_COUNT),
  );
  const setValue = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  function applySuggestion({ name, kind }) {
    setValue('name', name);
    setValue('kind', kind);
  }

  function setFirstDay(date) {
    const from = toDateString(date);
    setValue('from', from);
    setValue('to', from > values.to ? from : values.to);
  }

  return (
    <>
      <FormTextField form={form} name="name" label="Name" placeholder="Such as a mini digger" />
      {suggestions.length > 0 && (
        <Row wraps role="group" aria-label="Booked before" style={styles.suggestions}>
          {suggestions.map((booking) => (
            <Chip
              key={booking.id}
              label={booking.name}
              icon="time-outline"
              onPress={() => applySuggestion(booking)}
            />
          ))}
        </Row>
      )}
      <FormChipField form={form} name="kind" label="Kind" options={KIND_OPTIONS} />
      <Row gap="md" align="flex-start">
        <FormDateField
          form={form}
          name="from"
          label="First day"
          style={styles.field}
          onChange={setFirstDay}
        />
        <FormDateField form={form} name="to" label="Last day" style={styles.field} />
      </Row>
      <ConflictNotice booking={{ ...values, projectId }} />
    </>
  );
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0 }, field: { flex: 1 } });
