import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFilePicker } from '../../hooks/useFilePicker';
import { MAX_PHOTO_COUNT } from '../../utils/validation';
import { AppText } from '../common/AppText';
import { PhotoGallery } from './PhotoGallery';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { PickerNotice } from './PickerNotice';

interface PhotoInputProps {
  /** Server file ids or staged names. */
  photoIds: string[];
  onChange(photoIds: string[]): void;
  maxCount?: number;
}

export function PhotoInput({ photoIds, onChange, maxCount = MAX_PHOTO_COUNT }: PhotoInputProps) {
  const { t } = useTranslation();
  const remainingCount = maxCount - photoIds.length;
  const picker = useFilePicker({
    maxCount: remainingCount,
    onPicked: files => onChange([...photoIds, ...files.map(file => file.name)]),
  });

  return (
    <View className="gap-2">
      <PhotoGallery
        photoIds={photoIds}
        onRemove={removedId => onChange(photoIds.filter(photoId => photoId !== removedId))}
      />
      {/* Above the buttons, because a form's footer can hide whatever is below them. */}
      <PickerNotice picker={picker} />
      {remainingCount > 0 && <PhotoSourceButtons picker={picker} isBusy={picker.isBusy} />}
      {remainingCount <= 0 && maxCount > 1 && (
        <AppText variant="caption" color="foreground-muted">
          {t('photos.limitReached', { maxCount })}
        </AppText>
      )}
    </View>
  );
}
