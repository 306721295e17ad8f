import { AuditLogScreen } from '../../screens/audit/AuditLogScreen';
import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
import { ParksScreen } from '../../screens/parks/ParksScreen';
import { RiskAssessmentsScreen } from '../../screens/risk/RiskAssessmentsScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';
import { TrainingScreen } from '../../screens/training/TrainingScreen';
import { Stack } from '../stack';

/** In two stacks: a list keeps the tab bar when opened from More, and covers it otherwise. */
export const listScreens = (
  <>
    <Stack.Screen name="Documents" component={DocumentsScreen} />
    <Stack.Screen name="RiskAssessments" component={RiskAssessmentsScreen} />
    <Stack.Screen name="Training" component={TrainingScreen} />
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="Parks" component={ParksScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
  </>
);
