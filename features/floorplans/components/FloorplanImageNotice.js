import { StyleSheet } from 'react-native';
import Notice from '../../../components/Notice';
import { SPACING } from '../../../constants/layout';
import { useCommand } from '../../../hooks/useCommand';
import { useUploadState } from '../../../hooks/useMedia';
import { retryFileUpload } from '../../files/services/fileCommands';
import { useStoredImage } from '../../photos/hooks/useStoredImage';

/** Explains an image that failed to upload, or that is not on this phone. */
export default function FloorplanImageNotice({ floorplan }) {
  const hasFailed = useUploadState(floorplan) === 'failed';
  const { problem } = useStoredImage(floorplan, 'drawing');
  const retry = useCommand(retryFileUpload);
  if (hasFailed) {
    return (
      <Notice
        kind="error"
        message="This didn’t upload, so only this phone has it."
        action={{ label: 'Retry', onPress: () => retry(floorplan) }}
        style={styles.notice}
      />
    );
  }
  return problem && <Notice icon="cloud-offline-outline" style={styles.notice} {...problem} />;
}

const styles = StyleSheet.create({ notice: { margin: SPACING.sm } });
