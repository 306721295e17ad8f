import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useMarkNotificationsReadMutation } from '../../api/generatedApi';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupedList } from '../../components/common/GroupedList';
import { IconRowSkeleton } from '../../components/common/IconRowSkeleton';
import { ListSkeleton } from '../../components/common/ListSkeleton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { AlertPermissionNotice } from '../../components/notifications/AlertPermissionNotice';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { useOpenNotification } from '../../components/notifications/useOpenNotification';
import { formatUnreadCount } from '../../components/notifications/unreadCount';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { NOTIFICATION_LIST_ARGS } from '../../hooks/useLatestNotifications';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useAppSelector } from '../../store/hooks';
import { buildDaySections } from '../../utils/daySections';
import { showErrorToast } from '../../utils/toast';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const openNotification = useOpenNotification();
  const { permission = 'granted' } = useAlertPermission();
  const hasEnabledAlerts = useAppSelector(
    ({ preferences }) => preferences.hasReminderAlerts || preferences.hasActivityAlerts,
  );
  const query = usePagedQuery(api.endpoints.listNotifications, NOTIFICATION_LIST_ARGS);
  const [markRead] = useMarkNotificationsReadMutation();
  const { run: markAllRead } = useAsyncAction(() =>
    isOnline
      ? markRead({ body: {} }).unwrap()
      : showErrorToast(t('common.offline.needsConnection')),
  );

  const { items, unreadCount = 0 } = query.data ?? {};
  const days = useMemo(
    () => buildDaySections(items ?? [], item => item.createdAt, now),
    [items, now],
  );
  const markAllAction = { label: t('notifications.markAllRead'), onPress: markAllRead };
  const sections = days.map((day, index) => ({
    ...day,
    heading: { ...day.heading, action: index === 0 && unreadCount > 0 ? markAllAction : undefined },
  }));
  const subtitle =
    unreadCount > 0
      ? t('notifications.unreadCount', { countText: formatUnreadCount(unreadCount) })
      : items && t('notifications.allRead');

  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} subtitle={subtitle} />}>
      <QueryView
        query={query}
        skeleton={<ListSkeleton row={<IconRowSkeleton bodyLineCount={1} />} />}
      >
        {() => (
          <GroupedList
            query={query}
            sections={sections}
            header={hasEnabledAlerts && permission !== 'granted' && <AlertPermissionNotice />}
            renderItem={item => (
              <NotificationRow notification={item} onPress={() => openNotification(item)} />
            )}
            empty={
              <EmptyState
                illustration="notifications"
                title={t('notifications.empty.title')}
                message={t('notifications.empty.message')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
