import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { FilePicker } from '../../hooks/useFilePicker';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { PhotoSourceButtons } from '../photos/PhotoSourceButtons';

export function FileSourceButtons({ picker }: { picker: FilePicker }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Pressable
        role="button"
        onPress={() => picker.chooseDocument()}
        className="items-center rounded-control border border-dashed border-border-input p-4 active:bg-surface-muted"
      >
        <IconTile icon="file-upload-outline" tone="primary" />
        <AppText variant="row" color="primary" className="mt-2 text-center">
          {t('documents.file.choose')}
        </AppText>
        <AppText variant="caption" color="foreground-muted" className="text-center">
          {t('documents.file.limits')}
        </AppText>
      </Pressable>
      <PhotoSourceButtons picker={picker} />
    </View>
  );
}
