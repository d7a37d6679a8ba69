import { ActivityIndicator } from 'react-native';
import LinkRow from '../../../components/LinkRow';
import { COLORS } from '../../../constants/colors';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { exportData } from '../services/exportCommands';

export default function ExportRow() {
  const [startExport, isExporting] = useBusyCommand(exportData);
  return (
    <LinkRow
      icon="download-outline"
      title="Export my data"
      subtitle={isExporting ? 'Getting your files ready…' : 'A ZIP of spreadsheets, without photos'}
      trailing={isExporting && <ActivityIndicator aria-hidden color={COLORS.muted} />}
      hasChevron={!isExporting}
      disabled={isExporting}
      onPress={startExport}
    />
  );
}
