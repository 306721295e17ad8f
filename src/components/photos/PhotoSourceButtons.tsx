import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { FilePicker } from '../../hooks/useFilePicker';
import { Button } from '../common/Button';

/** Fits the icon and the longest label on one line at a font scale of 1. */
const MIN_BUTTON_WIDTH = 136;

interface PhotoSourceButtonsProps {
  picker: FilePicker;
  isBusy?: boolean;
}

/** Camera and gallery buttons of equal width, stacked if a label would not fit in half the row. */
export function PhotoSourceButtons({ picker, isBusy }: PhotoSourceButtonsProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="shrink grow" style={columnStyle}>
        <Button
          variant="muted"
          icon="camera-outline"
          label={t('photos.take')}
          isBusy={isBusy}
          onPress={picker.takePhoto}
        />
      </View>
      <View className="shrink grow" style={columnStyle}>
        <Button
          variant="muted"
          icon="image-outline"
          label={t('photos.gallery')}
          isBusy={isBusy}
          onPress={picker.choosePhotos}
        />
      </View>
    </View>
  );
}
