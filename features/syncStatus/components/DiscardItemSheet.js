import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useCommand } from '../../../hooks/useCommand';
import { useSelector } from '../../../hooks/useRecords';
import { formatCount } from '../../../utils/text';
import { discardItem, listDependentEntries } from '../services/syncCommands';

const MAX_LISTED_COUNT = 5;

function describeLoss(item, dependentEntries) {
  if (!item.entry)
    return 'It’s deleted from this phone and from the project. This can’t be undone.';
  const warning = `${item.label}\n\nThe change is deleted from this phone. This can’t be undone.`;
  if (dependentEntries.length === 0) return warning;
  const lines = dependentEntries.slice(0, MAX_LISTED_COUNT).map((entry) => `•  ${entry.label}`);
  const unlistedCount = dependentEntries.length - lines.length;
  if (unlistedCount > 0) lines.push(`•  and ${unlistedCount} more`);
  return [`${warning} What you did on top of it goes too:\n`, ...lines].join('\n');
}

export default function DiscardItemSheet({ item, onClose }) {
  const discard = useCommand(discardItem);
  const dependentEntries = useSelector((state) =>
    item.entry ? listDependentEntries(state, item.entry) : [],
  );
  const subject = item.entry ? formatCount(dependentEntries.length + 1, 'change') : 'this upload';
  return (
    <ConfirmSheet
      title={`Discard ${subject}?`}
      message={describeLoss(item, dependentEntries)}
      confirmLabel="Discard"
      cancelLabel="Keep"
      onConfirm={() => {
        onClose();
        discard(item);
      }}
      onClose={onClose}
    />
  );
}
