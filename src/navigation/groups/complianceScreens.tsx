import { ComplianceScreen } from '../../screens/dashboard/ComplianceScreen';
import { ModuleSettingsScreen } from '../../screens/modules/ModuleSettingsScreen';
import { Stack } from '../stack';

export type ComplianceRoutes = {
  Compliance: { parkId?: string };
  ModuleSettings: { parkId: string };
};

export const complianceScreens = (
  <>
    <Stack.Screen name="Compliance" component={ComplianceScreen} />
    <Stack.Screen name="ModuleSettings" component={ModuleSettingsScreen} />
  </>
);
