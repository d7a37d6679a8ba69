import FormSheet from '../../../components/forms/FormSheet';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { pickFields } from '../../../utils/collections';
import { getCurrentDate } from '../../../utils/dates';
import { addBooking, updateBooking } from '../services/bookingCommands';
import { BOOKING_FIELD_NAMES, BOOKING_SCHEMA } from '../services/bookingSchema';
import BookingFields from './BookingFields';

function createBlankBooking({ startDate }) {
  const currentDate = getCurrentDate();
  const from = startDate > currentDate ? startDate : currentDate;
  return { name: '', kind: 'equipment', from, to: from };
}

/** Edits `booking`, or without one adds a booking. A conflict warns and does not block saving. */
export default function BookingSheet({ project, booking, onClose }) {
  const workspace = useWorkspace();
  const deleteWithUndo = useDeleteWithUndo();
  const form = useSchemaForm({
    schema: BOOKING_SCHEMA,
    defaultValues: pickFields(booking ?? createBlankBooking(project), BOOKING_FIELD_NAMES),
    onSubmit: async (values, changedValues) => {
      // One changed day saves both, or another device's edit could leave them out of order.
      const period = (changedValues.from || changedValues.to) && pickFields(values, ['from', 'to']);
      if (booking) await updateBooking(workspace, booking, { ...changedValues, ...period });
      else await addBooking(workspace, project.id, values);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={booking ? 'Edit booking' : 'New booking'}
      deleteLabel="Delete booking"
      onDelete={booking && (() => deleteWithUndo('resources', booking, booking.name))}
      onClose={onClose}
    >
      <BookingFields form={form} projectId={project.id} />
    </FormSheet>
  );
}
