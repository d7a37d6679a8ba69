import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Both resolve alike whether the user sent or cancelled. */
export const sharing = {
  shareFile: (uri, { mime, title }) => shareAsync(uri, { mimeType: mime, dialogTitle: title }),
  shareText: (message) => Share.share({ message }),
};
