import { useTranslation } from 'react-i18next';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { Notice } from '../common/Notice';

/** Offers the system's permission prompt, or its settings after a refusal. Null once granted. */
export function AlertPermissionNotice({ showsRefusal = true }: { showsRefusal?: boolean }) {
  const { t } = useTranslation();
  const services = useServices();
  const { permission, requestPermission } = useAlertPermission();
  const { run } = useAsyncAction(() =>
    permission === 'denied' ? services.openSettings() : requestPermission(),
  );

  if (permission === 'undetermined') {
    return (
      <Notice
        icon="bell-ring-outline"
        title={t('notifications.prompt.title')}
        message={t('notifications.prompt.message')}
        action={{ label: t('notifications.prompt.allow'), onPress: run }}
      />
    );
  }
  if (permission === 'denied' && showsRefusal) {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title={t('notifications.denied.title')}
        message={t('notifications.denied.message')}
        action={{ label: t('common.actions.openSettings'), onPress: run }}
      />
    );
  }
  return null;
}
