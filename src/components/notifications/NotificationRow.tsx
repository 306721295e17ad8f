import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification, NotificationKind } from '../../api/generatedApi';
import { useMembership, usePark } from '../../hooks/useMembership';
import type { TextColor } from '../../theme/tones';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { InlineIcon } from '../common/InlineIcon';
import { ListRow } from '../common/ListRow';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';

const KIND_STYLES: Record<NotificationKind, { icon: IconName; color: TextColor }> = {
  due: { icon: 'clock-outline', color: 'primary' },
  overdue: { icon: 'clock-alert-outline', color: 'danger' },
  expiry: { icon: 'calendar-clock-outline', color: 'warning' },
  mention: { icon: 'at', color: 'primary' },
  assignment: { icon: 'account-arrow-left-outline', color: 'primary' },
  incident: { icon: 'alert-outline', color: 'danger' },
  failed_check: { icon: 'close-circle-outline', color: 'danger' },
  support_reply: { icon: 'message-reply-text-outline', color: 'primary' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const { kind, moduleKey, title, body, read: isRead } = notification;
  const { parks } = useMembership();
  const parkName = usePark(notification.parkId)?.name ?? '';
  const needsParkName = parks.length > 1 && !joinDetails(title, body).includes(parkName);
  const color = isRead ? 'foreground-muted' : KIND_STYLES[kind].color;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(needsParkName && parkName, body)}
      leading={
        moduleKey ? (
          <ModuleIllustration moduleKey={moduleKey} size={44} />
        ) : (
          <IconTile
            icon={kind === 'support_reply' ? 'lifebuoy' : 'clipboard-list-outline'}
            tone={kind === 'overdue' ? 'danger' : 'primary'}
          />
        )
      }
      trailing={
        <View className="w-2.5">
          {!isRead && (
            <View
              role="img"
              aria-label={t('notifications.unread')}
              className="h-2.5 rounded-full bg-primary"
            />
          )}
        </View>
      }
      onPress={onPress}
    >
      <View className="mt-1 flex-row items-center gap-1">
        <InlineIcon name={KIND_STYLES[kind].icon} size={15} color={color} />
        <AppText variant="caption" color="foreground-muted">
          {formatTime(notification.createdAt)}
        </AppText>
      </View>
    </ListRow>
  );
}
