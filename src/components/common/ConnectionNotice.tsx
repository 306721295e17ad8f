import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from './Notice';

/** Says that an action needs a connection. Renders nothing while online. */
export function ConnectionNotice({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={message ?? t('common.offline.needsConnection')}
    />
  );
}
