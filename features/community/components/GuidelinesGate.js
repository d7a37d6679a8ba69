import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Sheet from '../../../components/sheets/Sheet';
import { SPACING } from '../../../constants/layout';
import { useCommand } from '../../../hooks/useCommand';
import { useUser } from '../../../hooks/useRecords';
import { acceptGuidelines } from '../services/forumCommands';
import GuidelineList from './GuidelineList';

/** Asks the user to accept the guidelines, and renders `children` once they have. */
export default function GuidelinesGate({ onDecline, children = null }) {
  const user = useUser();
  const accept = useCommand(acceptGuidelines);
  if (user?.guidelinesAcceptedAt) return children;
  return (
    <Sheet title="Before your first post" onClose={onDecline}>
      <GuidelineList />
      <Button label="I agree" variant="success" style={styles.button} onPress={accept} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.sm } });
