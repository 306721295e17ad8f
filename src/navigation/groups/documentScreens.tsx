import type { ExpiryStatus } from '../../api/generatedApi';
import type { DocumentScope } from '../../hooks/useDocumentList';
import { DocumentCoverageScreen } from '../../screens/documents/DocumentCoverageScreen';
import { DocumentDetailScreen } from '../../screens/documents/DocumentDetailScreen';
import { DocumentEditScreen } from '../../screens/documents/DocumentEditScreen';
import { DocumentUploadScreen } from '../../screens/documents/DocumentUploadScreen';
import type { ModuleScope } from '../DashboardNavigator';
import { Stack } from '../stack';

export type DocumentRoutes = {
  Documents: { parkId?: string; expiryStatus?: ExpiryStatus } | undefined;
  DocumentDetail: { documentId: string };
  DocumentUpload: DocumentScope;
  DocumentEdit: { documentId: string; isRenewal?: boolean };
  DocumentCoverage: ModuleScope;
};

export const documentScreens = (
  <>
    <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
    <Stack.Screen name="DocumentUpload" component={DocumentUploadScreen} />
    <Stack.Screen name="DocumentEdit" component={DocumentEditScreen} />
    <Stack.Screen name="DocumentCoverage" component={DocumentCoverageScreen} />
  </>
);
