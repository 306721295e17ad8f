import type { ModuleKey } from '../../api/generatedApi';

export type ReportRoutes = {
  Reports: { parkId?: string; moduleKey?: ModuleKey; assetId?: string } | undefined;
  RecordExport: { recordType: 'incident' | 'riskAssessment'; recordId: string; title: string };
  AuditLog: undefined;
};

export const reportScreens = <></>;
