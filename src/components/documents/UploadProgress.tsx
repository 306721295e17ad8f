import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FileUpload } from '../../hooks/useFileUpload';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';

/** Replaces a form's submit button. Cancel is at the edge, so that a double tap does not hit it. */
export function UploadProgress({ upload }: { upload: FileUpload }) {
  const { t } = useTranslation();
  return (
    <View className="-mr-2 min-h-control flex-row items-center gap-2">
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap justify-between">
          <AppText variant="label">{t('documents.file.uploading')}</AppText>
          <AppText variant="label" color="foreground-muted">
            {t('documents.file.percent', { percent: Math.round(upload.progress * 100) })}
          </AppText>
        </View>
        <ProgressBar fraction={upload.progress} label={t('documents.file.uploading')} />
      </View>
      <Button variant="text" label={t('common.actions.cancel')} onPress={upload.cancelUpload} />
    </View>
  );
}
