import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { SkeletonBlock } from './SkeletonBlock';
import { TextLink } from './TextLink';

interface SectionPlaceholderProps {
  query: QueryResult<unknown>;
  icon: IconName;
  emptyMessage?: string;
  errorMessage: string;
  offlineMessage?: string;
}

/** Stands in for a section of a screen whose own `query` is loading, has failed or is empty. */
export function SectionPlaceholder({
  query,
  icon,
  emptyMessage,
  errorMessage,
  offlineMessage,
}: SectionPlaceholderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasData = query.data !== undefined;
  if (!hasData && isOnline && !query.error) {
    return (
      <Card accessible role="progressbar" aria-label={t('common.loading')} className="px-4 py-5">
        <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
      </Card>
    );
  }
  const unavailableMessage = isOnline
    ? errorMessage
    : (offlineMessage ?? t('common.offline.notSaved'));
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <Icon name={icon} />
      <AppText color="foreground-muted" className="flex-1">
        {hasData ? emptyMessage : unavailableMessage}
      </AppText>
      {!hasData && isOnline && (
        <TextLink label={t('common.actions.retry')} onPress={query.refetch} />
      )}
    </Card>
  );
}
