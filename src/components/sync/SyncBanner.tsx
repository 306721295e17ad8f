import { useNavigation, useRoute } from '@react-navigation/native';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectSyncStatus } from '../../sync/syncStatus';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';

const APPEARANCES = {
  offline: { icon: 'cloud-off-outline', background: 'bg-banner' },
  sending: { icon: 'cloud-upload-outline', background: 'bg-banner' },
  attention: { icon: 'alert-circle-outline', background: 'bg-action-danger' },
  unreadable: { icon: 'alert-circle-outline', background: 'bg-action-danger' },
} as const;

export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const status = useAppSelector(selectSyncStatus, shallowEqual);
  if (!status || route.name === 'Sync') {
    return null;
  }

  const { icon, background } = APPEARANCES[status.name];
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate('Sync')}
      className={clsx('active:opacity-80', background)}
    >
      <View className="min-h-touch w-full max-w-content flex-row items-center gap-2 self-center py-1 pl-4 pr-3">
        <Icon name={icon} size={20} color="on-brand" />
        <AppText
          variant="label"
          color="on-brand"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="flex-1"
        >
          {t(`sync.banner.${status.name}`, { count: status.count })}
        </AppText>
        <Icon name="chevron-right" color="on-brand" />
      </View>
    </Pressable>
  );
}
