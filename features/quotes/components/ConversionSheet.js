import { useState } from 'react';
import Button from '../../../components/Button';
import SwitchRow from '../../../components/forms/SwitchRow';
import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import { selectUnconvertedLines } from '../../../domain/quoteConversion';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { useWorkspace } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { formatCount } from '../../../utils/text';
import { convertQuoteLines } from '../services/statusCommands';

const TARGETS = [
  { kind: 'service', noun: 'task', hint: 'One for each service, under Planning' },
  { kind: 'material', noun: 'material', hint: 'A list to buy from, under Overview' },
];

/** Offers to turn the lines of an accepted `quote` into tasks and materials. */
export default function ConversionSheet({ quote, onClose }) {
  const { store } = useWorkspace();
  const showToast = useToast();
  const [convert, isBusy] = useBusyCommand(convertQuoteLines);
  const [options, setOptions] = useState(() => {
    const lines = selectUnconvertedLines(store.getState(), quote);
    return TARGETS.flatMap(({ kind, noun, hint }) => {
      const count = lines.filter((line) => line.kind === kind).length;
      return count > 0 ? [{ kind, hint, label: formatCount(count, noun), isSelected: true }] : [];
    });
  });
  const selectedOptions = options.filter((option) => option.isSelected);

  const setIsSelected = (option, isSelected) =>
    setOptions(options.map((other) => (other === option ? { ...option, isSelected } : other)));

  async function handleConfirm() {
    const kinds = selectedOptions.map((option) => option.kind);
    const { isSuccess } = await convert(quote, kinds);
    onClose();
    if (!isSuccess) return;
    showToast({ message: `Added ${selectedOptions.map((option) => option.label).join(' and ')}` });
  }

  return (
    <Sheet title="Plan the job from this quote?" icon="checkmark" tone="green" onClose={onClose}>
      <Text color="secondary">Your crew won’t see the prices.</Text>
      {options.map((option) => (
        <SwitchRow
          key={option.kind}
          label={option.label}
          hint={option.hint}
          value={option.isSelected}
          onChange={(isSelected) => setIsSelected(option, isSelected)}
        />
      ))}
      <Button
        label="Add to the project"
        variant="success"
        disabled={selectedOptions.length === 0}
        isBusy={isBusy}
        onPress={handleConfirm}
      />
      <TextButton label="Not now" onPress={onClose} />
    </Sheet>
  );
}
