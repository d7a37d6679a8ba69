import Badge from '../../../components/Badge';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useRecords } from '../../../hooks/useRecords';
import { describePermitWarning } from '../services/describePermits';

/** Warns of an open project's expired and expiring permits, by count or with `showsDaysLeft`. */
export default function PermitWarningBadge({ project, showsDaysLeft }) {
  const permits = useRecords('permits', project.id);
  const warning = describePermitWarning(permits, useCurrentDate(), { showsDaysLeft });
  if (!warning || project.stage === 'closed') return null;
  return <Badge icon="warning-outline" {...warning} />;
}
