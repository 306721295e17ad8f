import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLatestNotifications } from '../../hooks/useLatestNotifications';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { formatUnreadCount } from './unreadCount';

const MAX_COUNT_FONT_SCALE = 1.2;

export function NotificationBell({ color = 'foreground' }: { color?: 'foreground' | 'on-brand' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useLatestNotifications()?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        color={color}
        label={
          count > 0
            ? t('notifications.bellWithUnread', { countText: formatUnreadCount(count) })
            : t('notifications.title')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute right-1 top-1 min-w-[18px] items-center rounded-full bg-action-danger px-1 py-px"
        >
          <AppText variant="badge" color="on-brand" maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}>
            {formatUnreadCount(count)}
          </AppText>
        </View>
      )}
    </View>
  );
}
