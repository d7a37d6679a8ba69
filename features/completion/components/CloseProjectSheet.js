import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CheckButton from '../../../components/CheckButton';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import { selectCloseBlockers } from '../../../domain/handover';
import { useCommand } from '../../../hooks/useCommand';
import { useStableSelector } from '../../../hooks/useRecords';
import { toggleChecklistItem } from '../../checklists/services/checklistCommands';
import { selectCloseWarnings } from '../services/closeWarnings';

const COUNT_WORDS = { 1: 'One', 2: 'Two', 3: 'Three', 4: 'Four', 5: 'Five', 6: 'Six' };

function getBlockedTitle(blockerCount) {
  const noun = blockerCount === 1 ? 'thing' : 'things';
  return `${COUNT_WORDS[blockerCount] ?? blockerCount} ${noun} before you close`;
}

function BlockerRow({ icon, ...props }) {
  return (
    <ListRow
      leading={<Icon name={icon} size={25} color="icon" style={styles.icon} />}
      hasChevron
      {...props}
    />
  );
}

/** Lists what stops the project closing, or once nothing does, offers to close it. */
export default function CloseProjectSheet({
  project,
  onShowChecklist,
  onAddFeedback,
  onConfirm,
  onClose,
}) {
  const state = useStableSelector((currentState) => currentState);
  const { untickedItems, needsChecklist, needsFeedback, blockerCount } = selectCloseBlockers(
    state,
    project.id,
  );
  const tickItem = useCommand(toggleChecklistItem);
  const closeThen = (action) => () => {
    onClose();
    action();
  };

  if (blockerCount === 0) {
    const warnings = selectCloseWarnings(state, project.id);
    return (
      <Sheet title="Ready to close" icon="checkmark-circle-outline" tone="green" onClose={onClose}>
        <Text color="secondary">
          The project becomes read-only for you and your crew. You can still share its PDFs, and
          reopen it later.
        </Text>
        {warnings.length > 0 && <Notice kind="warning" message={warnings.join('\n')} />}
        <Button label="Close project" variant="success" onPress={closeThen(onConfirm)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={getBlockedTitle(blockerCount)}
      icon="alert-circle-outline"
      tone="yellow"
      onClose={onClose}
    >
      <Card>
        {needsChecklist && (
          <BlockerRow
            icon="checkbox-outline"
            title="Handover checklist"
            subtitle="No items yet"
            onPress={closeThen(onShowChecklist)}
          />
        )}
        {untickedItems.map((item) => (
          <ListRow
            key={item.id}
            title={item.text}
            subtitle="Handover checklist"
            leadingControl={
              <CheckButton status="todo" label={item.text} onPress={() => tickItem(item)} />
            }
            hasChevron
            onPress={closeThen(onShowChecklist)}
          />
        ))}
        {needsFeedback && (
          <BlockerRow
            icon="star-outline"
            title="Client feedback"
            subtitle="No rating yet"
            onPress={closeThen(onAddFeedback)}
          />
        )}
      </Card>
      <Button label="Back to the project" onPress={onClose} />
    </Sheet>
  );
}

// Lines the text up with that of the rows that have a CheckButton.
const styles = StyleSheet.create({ icon: { width: 26 } });
