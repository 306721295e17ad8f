import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useShareFile } from '../../hooks/useShareFile';
import { useServices } from '../../services/ServicesContext';
import type { LocalFile } from '../../sync/localFiles';
import { isPdf } from '../../utils/files';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ProgressBar } from '../common/ProgressBar';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { ImageViewport } from './ImageViewport';

interface FileViewerProps {
  /** Labels an image, and names the file when it is shared. */
  title: string;
  mimeType: string;
  /** The result of useDownloadedFile, or the same state for another download. */
  download: { file?: LocalFile; progress: number; error?: unknown; retry(): void };
}

/** Fills its parent with a PDF or an image, or with the reason that it cannot be shown. */
export function FileViewer({ title, mimeType, download }: FileViewerProps) {
  const { file, progress, error, retry } = download;
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const share = useShareFile(file, { title, mimeType });
  const [unreadableUri, setUnreadableUri] = useState<string>();

  if (file && file.uri !== unreadableUri) {
    return isPdf(mimeType) ? (
      <PdfView uri={file.uri} onError={() => setUnreadableUri(file.uri)} />
    ) : (
      <ImageViewport uri={file.uri} label={title} />
    );
  }

  function renderStatus() {
    if (file) {
      return (
        <EmptyState
          illustration="error"
          title={t('documents.viewer.unreadableTitle')}
          message={t('documents.viewer.unreadableMessage')}
          action={{
            label: t('documents.viewer.shareInstead'),
            isBusy: share.isBusy,
            onPress: share.run,
          }}
        />
      );
    }
    if (error) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    return (
      <View className="w-40 gap-3 self-center">
        <EmptyIllustration name="documents" />
        <ProgressBar fraction={progress} label={t('documents.viewer.opening')} />
        <AppText variant="label" color="foreground-muted" className="text-center">
          {t('documents.viewer.opening')}
        </AppText>
      </View>
    );
  }

  return (
    <ScrollView contentContainerClassName="grow justify-center px-4">{renderStatus()}</ScrollView>
  );
}
