import ContactScreen from '../../screens/ContactScreen';
import DirectoryScreen from '../../screens/DirectoryScreen';
import SettingsScreen from '../../screens/SettingsScreen';
import SubscriptionScreen from '../../screens/SubscriptionScreen';
import TimesheetsScreen from '../../screens/TimesheetsScreen';

export const memberRoutes = { Settings: SettingsScreen };

export const ownerRoutes = {
  Contact: ContactScreen,
  Directory: DirectoryScreen,
  Subscription: SubscriptionScreen,
  Timesheets: TimesheetsScreen,
};
