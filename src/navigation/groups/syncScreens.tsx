import { SyncScreen } from '../../screens/sync/SyncScreen';
import { Stack } from '../stack';

export type SyncRoutes = {
  Sync: undefined;
};

export const syncScreens = <Stack.Screen name="Sync" component={SyncScreen} />;
