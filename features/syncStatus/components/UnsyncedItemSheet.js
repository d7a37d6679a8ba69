import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import MediaImage from '../../../components/MediaImage';
import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import { RADII } from '../../../constants/layout';
import { hasProPlan } from '../../../domain/plans';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { useCompany } from '../../../hooks/useRecords';
import { useWorkspace } from '../../../hooks/useSession';
import { getItemAppearance } from '../services/itemAppearance';
import { canRetryItem, listItemFiles, shareItemFile } from '../services/syncCommands';

function FileRows({ files }) {
  const [shareFile, isSharing] = useBusyCommand(shareItemFile);
  return (
    <Card>
      {files.map((file) => {
        const isImage = file.mime.startsWith('image/');
        return (
          <ListRow
            key={file.key}
            title={isImage ? 'Share photo' : 'Share file'}
            subtitle={file.name ?? 'Send it another way, or save a copy'}
            leading={
              isImage ? (
                <MediaImage storageKey={file.key} style={styles.thumbnail} />
              ) : (
                <IconTile icon="document-outline" />
              )
            }
            trailing={<Icon name="share-outline" size={22} color="accent" />}
            disabled={isSharing}
            onPress={() => shareFile(file)}
          />
        );
      })}
    </Card>
  );
}

export default function UnsyncedItemSheet({
  item,
  caption,
  onRetry,
  onDiscard,
  onUpgrade,
  onClose,
}) {
  const files = listItemFiles(useWorkspace(), item);
  const isPro = hasProPlan(useCompany());
  return (
    <Sheet title={item.label} {...getItemAppearance(item)} onClose={onClose}>
      {Boolean(caption) && <Text variant="caption">{caption}</Text>}
      <Text color="secondary">{item.explanation}</Text>
      {files.length > 0 && <FileRows files={files} />}
      {canRetryItem(item) && <Button label="Retry" onPress={onRetry} />}
      {item.cause === 'planLimit' && !isPro && (
        <Button label="See Pro" variant="secondary" onPress={onUpgrade} />
      )}
      {item.state === 'failed' && <Button label="Discard" variant="danger" onPress={onDiscard} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: RADII.tile },
});
