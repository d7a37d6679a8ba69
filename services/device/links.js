import { Linking, Platform } from 'react-native';
import { UserError } from '../../utils/UserError';

async function openUrl(url) {
  try {
    await Linking.openURL(url);
  } catch (error) {
    throw new UserError('This phone has no app that can open that.', { cause: error });
  }
}

export const links = {
  openUrl,
  openSettings: () => Linking.openSettings(),
  openDirections: ({ lat, lng }) =>
    openUrl(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    ),
};
