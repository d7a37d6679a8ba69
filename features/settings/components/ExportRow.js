import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import LinkRow from '../../../components/LinkRow';
import { COLORS } from '../../../constants/colors';
import { useCommand } from '../../../hooks/useCommand';
import { exportData } from '../services/exportCommands';

export default function ExportRow() {
  const { mutate, isPending } = useMutation({ mutationFn: useCommand(exportData) });
  return (
    <LinkRow
      icon="download-outline"
      title="Export my data"
      subtitle={isPending ? 'Getting your files ready…' : 'A ZIP of spreadsheets, without photos'}
      trailing={isPending && <ActivityIndicator aria-hidden color={COLORS.muted} />}
      hasChevron={!isPending}
      disabled={isPending}
      onPress={mutate}
    />
  );
}
