import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShareFile } from '../../hooks/useShareFile';
import { useColors } from '../../theme/colors';
import { PDF_MIME_TYPE } from '../../utils/files';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScreenFooter } from '../common/ScreenFooter';
import { FileViewer } from '../documents/FileViewer';
import type { GeneratedPdf } from './useGeneratedPdf';

interface PdfPreviewProps {
  pdf: GeneratedPdf;
  /** Names the file when it is shared. */
  title: string;
}

export function PdfPreview({ pdf, title }: PdfPreviewProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const share = useShareFile(pdf.file, { title, mimeType: PDF_MIME_TYPE });

  const pendingState = isOnline ? (
    <>
      <EmptyState
        illustration="reports"
        title={t('reports.preview.preparingTitle')}
        message={t('reports.preview.preparingMessage')}
      />
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={colors.primary} />
    </>
  ) : (
    <EmptyState
      illustration="offline"
      title={t('common.offline.title')}
      message={t('reports.preview.offline')}
    />
  );

  return (
    <>
      {pdf.file || pdf.error ? (
        <FileViewer title={title} mimeType={PDF_MIME_TYPE} download={{ ...pdf, progress: 1 }} />
      ) : (
        <ScrollView contentContainerClassName="grow justify-center px-4">{pendingState}</ScrollView>
      )}
      <ScreenFooter>
        <Button
          icon="share-variant-outline"
          label={t('reports.preview.share')}
          isBusy={share.isBusy}
          isDisabled={!pdf.file}
          onPress={share.run}
        />
      </ScreenFooter>
    </>
  );
}
