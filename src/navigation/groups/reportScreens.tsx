import type { ModuleKey } from '../../api/generatedApi';
import type { ReportSelection } from '../../components/reports/reportForm';
import { RecordExportScreen } from '../../screens/reports/RecordExportScreen';
import { ReportPreviewScreen } from '../../screens/reports/ReportPreviewScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import { Stack } from '../stack';

export type ReportRoutes = {
  Reports: { parkId?: string; moduleKey?: ModuleKey; assetId?: string } | undefined;
  ReportPreview: ReportSelection;
  RecordExport: { recordType: 'incident' | 'riskAssessment'; recordId: string; title: string };
  AuditLog: undefined;
};

export const reportScreens = (
  <>
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
    <Stack.Screen name="RecordExport" component={RecordExportScreen} />
  </>
);
