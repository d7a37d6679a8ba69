import { StyleSheet } from 'react-native';
import Notice from '../../../components/Notice';
import { SPACING } from '../../../constants/layout';
import { useCommand } from '../../../hooks/useCommand';
import { useMediaUri, useUploadState } from '../../../hooks/useMedia';
import { retryFileUpload } from '../../files/services/fileCommands';

/** Explains an image that failed to upload, or that is not on this phone. */
export default function FloorplanImageNotice({ floorplan }) {
  const { storageKey, uploadState } = floorplan;
  const hasFailed = useUploadState(floorplan) === 'failed';
  const { uri, isLoading } = useMediaUri(storageKey, uploadState);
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
  if (uri || isLoading) return null;
  const message =
    uploadState === 'uploaded'
      ? 'The drawing isn’t on this phone yet. It downloads when you have signal.'
      : 'The drawing will appear once the phone that added it has uploaded it.';
  return <Notice icon="cloud-offline-outline" message={message} style={styles.notice} />;
}

const styles = StyleSheet.create({ notice: { margin: SPACING.sm } });
