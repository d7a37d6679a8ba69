import Notice from '../../../components/Notice';
import { useConflictWarning } from '../hooks/useConflictWarning';

/** `booking` needs `projectId`, `name`, `from` and `to`, and need not be saved. */
export default function ConflictNotice({ booking }) {
  const warning = useConflictWarning(booking);
  return warning && <Notice kind="warning" message={warning} />;
}
