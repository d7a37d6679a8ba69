import { StyleSheet, useWindowDimensions } from 'react-native';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import Row from '../../../components/Row';
import QuoteTotals from './QuoteTotals';

// Below this width, half the row is too narrow for "Generate PDF".
const MIN_WIDTH_FOR_EQUAL_BUTTONS = 375;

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
  if (status === 'accepted' || status === 'declined') return [preview, revise];
  return [
    { label: 'Declined', icon: 'close', variant: 'secondary', onPress: actions.decline },
    { label: 'Accepted', icon: 'checkmark', variant: 'success', onPress: actions.accept },
  ];
}

export default function QuoteFooter({ view, actions, isReordering, onReorderEnd }) {
  const { width } = useWindowDimensions();
  const buttonStyle = width < MIN_WIDTH_FOR_EQUAL_BUTTONS ? styles.fitted : styles.equal;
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
          <Button key={button.label} {...button} style={buttonStyle} />
        ))}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  equal: { flexGrow: 1, minWidth: '48%' },
  fitted: { flexGrow: 1 },
});
