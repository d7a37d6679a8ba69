import { useState } from 'react';
import Button from '../../../components/Button';
import { useCommand } from '../../../hooks/useCommand';
import { shareDocument } from '../services/documentCommands';

export default function ShareDocumentButton({ document }) {
  const share = useCommand(shareDocument);
  // Android rejects a second share while the first is open.
  const [isSharing, setIsSharing] = useState(false);

  async function handlePress() {
    setIsSharing(true);
    await share(document);
    setIsSharing(false);
  }

  return (
    <Button
      label="Share PDF"
      icon="share-outline"
      disabled={!document}
      isBusy={isSharing}
      onPress={handlePress}
    />
  );
}
