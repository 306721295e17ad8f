import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { FilePicker } from '../../hooks/useFilePicker';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';

export function FileSourceButtons({ picker }: { picker: FilePicker }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Pressable
        role="button"
        onPress={() => picker.chooseDocument()}
        className="w-full items-center rounded-control border border-dashed border-border-input p-4 active:bg-surface-muted"
      >
        <IconTile icon="file-upload-outline" tone="primary" />
        <AppText variant="row" color="primary" className="mt-2 text-center">
          {t('documents.file.choose')}
        </AppText>
        <AppText variant="caption" color="foreground-muted" className="text-center">
          {t('documents.file.limits')}
        </AppText>
      </Pressable>
      <Button
        variant="muted"
        icon="camera-outline"
        label={t('photos.take')}
        onPress={picker.takePhoto}
        className="min-w-[45%] grow"
      />
      <Button
        variant="muted"
        icon="image-outline"
        label={t('documents.file.gallery')}
        onPress={picker.choosePhotos}
        className="min-w-[45%] grow"
      />
    </View>
  );
}
