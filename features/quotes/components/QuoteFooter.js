import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import Row from '../../../components/Row';
import QuoteTotals from './QuoteTotals';

function listButtons({ status, lines, canManage }, actions) {
  const disabled = lines.length === 0;
  const preview = {
    label: 'View PDF',
    icon: 'document-text-outline',
    variant: 'secondary',
    disabled,
    onPress: actions.openPreview,
  };
  const revise = { label: 'Revise', icon: 'create-outline', onPress: actions.revise };

  if (!canManage) return [preview];
  // Accepted takes Send's position, so Send stays until the share sheet closes.
  if (status === 'draft' || actions.isSending) {
    const send = { label: 'Send', icon: 'paper-plane-outline', onPress: actions.send };
    return [
      { ...preview, label: 'Generate PDF' },
      { ...send, disabled, isBusy: actions.isSending },
    ];
  }
  if (status === 'accepted') return [preview, revise];
  if (status === 'declined') {
    return [{ label: 'Delete project', variant: 'danger', onPress: actions.deleteProject }, revise];
  }
  return [
    { label: 'Declined', icon: 'close', variant: 'secondary', onPress: actions.decline },
    { label: 'Accepted', icon: 'checkmark', variant: 'success', onPress: actions.accept },
  ];
}

export default function QuoteFooter({ view, actions, isReordering, onReorderEnd }) {
  if (isReordering) {
    return (
      <Footer>
        <Button label="Done" onPress={onReorderEnd} />
      </Footer>
    );
  }
  return (
    <Footer>
      <QuoteTotals totals={view.totals} details={view.details} />
      <Row gap="md" align="stretch" wraps>
        {listButtons(view, actions).map((button) => (
          <Button key={button.label} {...button} style={styles.button} />
        ))}
      </Row>
    </Footer>
  );
}

// Equal widths where they fit; a long label takes what it needs before it wraps.
const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '38%' } });
