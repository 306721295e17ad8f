import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../stack';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens = <Stack.Screen name="Settings" component={SettingsScreen} />;
