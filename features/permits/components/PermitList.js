import { useMemo } from 'react';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useRecords } from '../../../hooks/useRecords';
import { useRecordSheet } from '../../../hooks/useRecordSheet';
import { sortItems } from '../../../utils/collections';
import PermitDetailsSheet from './PermitDetailsSheet';
import PermitRow from './PermitRow';
import PermitSheet from './PermitSheet';

const LIST = {
  collection: 'permits',
  title: 'Permits',
  itemName: 'permit',
  icon: 'shield-checkmark-outline',
  purpose: 'Get a warning 14 days before one expires.',
  previewCount: 3,
};

// Soonest expiry first. A date string sorts before "none".
const getSortKey = (permit) => `${permit.expiry ?? 'none'}:${permit.createdAt}`;

export default function PermitList({ project, Layout, recordId }) {
  const { canManage } = useProjectAccess(project);
  const currentDate = useCurrentDate();
  const records = useRecords('permits', project.id);
  const permits = useMemo(() => sortItems(records, getSortKey), [records]);
  const sheet = useRecordSheet(permits, recordId);
  return (
    <Layout
      list={LIST}
      project={project}
      items={permits}
      renderRow={(permit) => (
        <PermitRow permit={permit} currentDate={currentDate} onOpen={sheet.openRecord} />
      )}
      onAdd={canManage ? sheet.openNewRecord : undefined}
    >
      {canManage && sheet.isOpen && (
        <PermitSheet project={project} permit={sheet.record} onClose={sheet.close} />
      )}
      {!canManage && sheet.record && (
        <PermitDetailsSheet permit={sheet.record} currentDate={currentDate} onClose={sheet.close} />
      )}
    </Layout>
  );
}
