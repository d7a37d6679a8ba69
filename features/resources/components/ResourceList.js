import { useMemo } from 'react';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useRecords } from '../../../hooks/useRecords';
import { useRecordSheet } from '../../../hooks/useRecordSheet';
import { sortItems } from '../../../utils/collections';
import BookingDetailsSheet from './BookingDetailsSheet';
import BookingRow from './BookingRow';
import BookingSheet from './BookingSheet';

const LIST = {
  collection: 'resources',
  title: 'Resources',
  itemName: 'booking',
  icon: 'hammer-outline',
  purpose: 'Book equipment and crews without clashes.',
  previewCount: 3,
};

/** By first day, with bookings that have ended last. */
function sortBookings(bookings, currentDate) {
  return sortItems(bookings, ({ from, to }) => `${to < currentDate ? 1 : 0}${from}${to}`);
}

export default function ResourceList({ project, Layout, recordId }) {
  const { canManage } = useProjectAccess(project);
  const currentDate = useCurrentDate();
  const records = useRecords('resources', project.id);
  const bookings = useMemo(() => sortBookings(records, currentDate), [records, currentDate]);
  const sheet = useRecordSheet(bookings, recordId);
  return (
    <Layout
      list={LIST}
      project={project}
      items={bookings}
      renderRow={(booking) => <BookingRow booking={booking} onOpen={sheet.openRecord} />}
      onAdd={canManage ? sheet.openNewRecord : undefined}
    >
      {canManage && sheet.isOpen && (
        <BookingSheet project={project} booking={sheet.record} onClose={sheet.close} />
      )}
      {!canManage && sheet.record && (
        <BookingDetailsSheet booking={sheet.record} onClose={sheet.close} />
      )}
    </Layout>
  );
}
