import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Notification } from '../../api/generatedApi';
import { useOptionalMembership } from '../../hooks/useMembership';
import type { NotifierMessage } from '../../services/Notifier';
import { useServices } from '../../services/ServicesContext';
import { decodeAlertTarget, getAlertId } from '../../utils/alerts';
import { useOpenNotification } from './useOpenNotification';

/** Opens the target of a tapped alert, and marks its item in `notifications` as read. */
export function useAlertTaps(notifications: Notification[] | undefined): void {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const membership = useOptionalMembership();
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent((message: NotifierMessage) => {
    const target =
      notifications?.find(notification => getAlertId(notification) === message.id) ??
      decodeAlertTarget(message);
    // Without an organisation, only the support screens exist.
    if (target && (membership || target.targetType === 'support_ticket')) {
      openNotification(target);
    } else {
      navigation.navigate(membership ? 'Notifications' : 'Support');
    }
  });

  useEffect(() => notifier.onReceive(message => handleTap(message)), [notifier]);
}
