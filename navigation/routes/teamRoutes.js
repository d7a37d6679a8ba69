import SettingsScreen from '../../screens/SettingsScreen';

export const memberRoutes = { Settings: SettingsScreen };
