import Button from '../../../components/Button';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { shareDocument } from '../services/documentCommands';

export default function ShareDocumentButton({ document }) {
  // Android rejects a second share while the first is open.
  const [share, isSharing] = useBusyCommand(shareDocument);
  return (
    <Button
      label="Share PDF"
      icon="share-outline"
      disabled={!document}
      isBusy={isSharing}
      onPress={() => share(document)}
    />
  );
}
