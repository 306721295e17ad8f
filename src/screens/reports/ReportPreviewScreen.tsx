import { useTranslation } from 'react-i18next';
import { isApiError } from '../../api/errors';
import { api } from '../../api/generatedApi';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { getApiPath } from '../../components/reports/downloads';
import { PdfPreview } from '../../components/reports/PdfPreview';
import { ReportTooLarge } from '../../components/reports/ReportTooLarge';
import { useGeneratedPdf } from '../../components/reports/useGeneratedPdf';
import type { ScreenProps } from '../../navigation/types';
import { formatReportRange } from '../../utils/reportPeriods';

export function ReportPreviewScreen({ route }: ScreenProps<'ReportPreview'>) {
  const { scope, subject } = route.params;
  const { t } = useTranslation();
  const pdf = useGeneratedPdf(getApiPath(api.endpoints.getComplianceReport, scope));
  const range = formatReportRange(scope);
  return (
    <Screen header={<ScreenHeader title={subject} subtitle={range} />}>
      {isApiError(pdf.error) && pdf.error.code === 'report_too_large' ? (
        <ReportTooLarge selection={route.params} message={pdf.error.message} />
      ) : (
        <PdfPreview pdf={pdf} title={t('reports.fileName', { subject, range })} />
      )}
    </Screen>
  );
}
