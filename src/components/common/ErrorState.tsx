import { useTranslation } from 'react-i18next';
import { getErrorMessage, isAccessError } from '../../api/errors';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryAction: ButtonProps = {
    label: t('common.actions.retry'),
    icon: 'refresh',
    isBusy: isRetrying,
    onPress: onRetry,
  };

  if (isAccessError(error)) {
    return (
      <EmptyState
        illustration="notFound"
        title={t('common.errors.unavailableTitle')}
        message={getErrorMessage(error)}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={t('common.offline.title')}
        message={t('common.offline.notSaved')}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      illustration="error"
      title={t('common.errors.title')}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}
