import { NotificationSync } from '../components/notifications/NotificationSync';
import { DraftRecovery } from '../components/sync/DraftRecovery';
import { useOptionalMembership } from '../hooks/useMembership';
import { CreateOrganisationScreen } from '../screens/auth/CreateOrganisationScreen';
import { assetScreens } from './groups/assetScreens';
import { checkScreens } from './groups/checkScreens';
import { complianceScreens } from './groups/complianceScreens';
import { documentScreens } from './groups/documentScreens';
import { incidentScreens } from './groups/incidentScreens';
import { jobScreens } from './groups/jobScreens';
import { listScreens } from './groups/listScreens';
import { notificationScreens } from './groups/notificationScreens';
import { parkScreens } from './groups/parkScreens';
import { reportScreens } from './groups/reportScreens';
import { riskScreens } from './groups/riskScreens';
import { scheduleScreens } from './groups/scheduleScreens';
import { settingsScreens } from './groups/settingsScreens';
import { supportScreens } from './groups/supportScreens';
import { syncScreens } from './groups/syncScreens';
import { teamScreens } from './groups/teamScreens';
import { trainingScreens } from './groups/trainingScreens';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function MainNavigator() {
  const membership = useOptionalMembership();
  return (
    // The key resets navigation when the user joins or leaves an organisation.
    <ThemedNavigationContainer key={membership?.organisation.id}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {membership ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {assetScreens}
            {checkScreens}
            {complianceScreens}
            {documentScreens}
            {incidentScreens}
            {jobScreens}
            {listScreens}
            {notificationScreens}
            {parkScreens}
            {reportScreens}
            {riskScreens}
            {scheduleScreens}
            {teamScreens}
            {trainingScreens}
          </>
        ) : (
          <Stack.Screen name="CreateOrganisation" component={CreateOrganisationScreen} />
        )}
        {settingsScreens}
        {supportScreens}
        {syncScreens}
      </Stack.Navigator>
      <NotificationSync />
      {membership && <DraftRecovery />}
    </ThemedNavigationContainer>
  );
}
