import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useCommand } from '../../../hooks/useCommand';
import { useSelector } from '../../../hooks/useRecords';
import { discardItem, listDependentEntries } from '../services/syncCommands';

const MAX_LISTED_COUNT = 5;

function describeDiscard({ entry }, dependentEntries) {
  if (!entry) {
    const message =
      'It’s deleted from this phone, and from where you added it. This can’t be undone.';
    return { title: 'Discard this upload?', message };
  }
  if (dependentEntries.length === 0) {
    const message = 'It’s deleted from this phone without syncing. This can’t be undone.';
    return { title: 'Discard this change?', message };
  }
  const labels = [entry, ...dependentEntries].map((other) => other.label);
  const lines = labels.slice(0, MAX_LISTED_COUNT);
  if (labels.length > lines.length) lines.push(`and ${labels.length - lines.length} more`);
  const warning = 'The changes that build on this one go with it. This can’t be undone.\n';
  return {
    title: `Discard ${labels.length} changes?`,
    message: [warning, ...lines.map((line) => `•  ${line}`)].join('\n'),
  };
}

export default function DiscardItemSheet({ item, onClose }) {
  const discard = useCommand(discardItem);
  const dependentEntries = useSelector((state) =>
    item.entry ? listDependentEntries(state, item.entry) : [],
  );
  return (
    <ConfirmSheet
      {...describeDiscard(item, dependentEntries)}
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
