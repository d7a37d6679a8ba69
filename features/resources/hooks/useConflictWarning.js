import { selectConflictingBookings } from '../../../domain/bookings';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord, useSelector } from '../../../hooks/useRecords';
import { formatDateRange } from '../../../utils/formatDateRange';

/** A sentence that names where else `booking` is booked on its days, or null. */
export function useConflictWarning(booking) {
  const { formatDate } = useFormatters();
  const [conflict, ...others] = useSelector((state) => selectConflictingBookings(state, booking));
  const project = useRecord('projects', conflict?.projectId);
  if (!project) return null;
  const period = formatDateRange(conflict.from, conflict.to, formatDate);
  const remainder = others.length > 0 ? `, and ${others.length} more` : '';
  return `Also booked on ${project.title}, ${period}${remainder}.`;
}
