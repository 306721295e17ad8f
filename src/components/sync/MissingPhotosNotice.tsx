import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { dismissMissingPhotos } from '../../sync/sentItems';
import type { OutboxItem } from '../../sync/types';
import { Notice } from '../common/Notice';

export function MissingPhotosNotice({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!item.missingPhotoCount) {
    return null;
  }
  return (
    <View className="px-4 pb-4">
      <Notice
        tone="warning"
        icon="image-off-outline"
        message={t('sync.missingPhotos', { count: item.missingPhotoCount })}
        action={{
          label: t('sync.actions.dismiss'),
          onPress: () => dispatch(dismissMissingPhotos(item)),
        }}
      />
    </View>
  );
}
