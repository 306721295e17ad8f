import { IncidentDetailScreen } from '../../screens/incidents/IncidentDetailScreen';
import { IncidentEditScreen } from '../../screens/incidents/IncidentEditScreen';
import { IncidentListScreen } from '../../screens/incidents/IncidentListScreen';
import { IncidentReportScreen } from '../../screens/incidents/IncidentReportScreen';
import { UnsentIncidentScreen } from '../../screens/incidents/UnsentIncidentScreen';
import { Stack } from '../stack';

export type IncidentRoutes = {
  IncidentList: { parkId?: string; isOpenOnly?: boolean; isParkDeleted?: true };
  IncidentReport: { parkId?: string } | undefined;
  IncidentDetail: { incidentId: string };
  IncidentEdit: { incidentId: string };
  UnsentIncident: { clientId: string };
};

export const incidentScreens = (
  <>
    <Stack.Screen name="IncidentList" component={IncidentListScreen} />
    <Stack.Screen name="IncidentReport" component={IncidentReportScreen} />
    <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
    <Stack.Screen name="IncidentEdit" component={IncidentEditScreen} />
    <Stack.Screen name="UnsentIncident" component={UnsentIncidentScreen} />
  </>
);
