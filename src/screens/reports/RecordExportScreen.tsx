import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { getApiPath } from '../../components/reports/downloads';
import { PdfPreview } from '../../components/reports/PdfPreview';
import { useGeneratedPdf } from '../../components/reports/useGeneratedPdf';
import type { ScreenProps } from '../../navigation/types';

const ENDPOINTS = {
  incident: api.endpoints.getIncidentReport,
  riskAssessment: api.endpoints.getRiskAssessmentReport,
};

export function RecordExportScreen({ route }: ScreenProps<'RecordExport'>) {
  const { recordType, recordId, title } = route.params;
  const { t } = useTranslation();
  const pdf = useGeneratedPdf(getApiPath(ENDPOINTS[recordType], { id: recordId }));
  const kind = t(`reports.kinds.${recordType}`);
  return (
    <Screen header={<ScreenHeader title={kind} subtitle={title} />}>
      <PdfPreview pdf={pdf} title={`${kind}, ${title}`} />
    </Screen>
  );
}
