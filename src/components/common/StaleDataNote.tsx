import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QueryResult } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDuration } from '../../utils/time';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { TextLink } from './TextLink';

interface StaleDataNoteProps {
  query: QueryResult<unknown>;
  /** False inside content that is already padded. */
  hasPadding?: boolean;
}

/** Gives the age of saved data while offline or after a failed refresh. */
export function StaleDataNote({ query, hasPadding = true }: StaleDataNoteProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.fetchedAt === undefined || (isOnline && !query.error)) {
    return null;
  }
  const age = formatDuration(Date.now() - query.fetchedAt);
  return (
    <View
      className={clsx(
        'w-full max-w-content flex-row items-center gap-2 self-center',
        hasPadding && 'px-4 pb-1 pt-3',
      )}
    >
      <InlineIcon name="history" size={16} />
      <AppText variant="caption" color="foreground-muted" className="flex-1">
        {t(isOnline ? 'common.offline.refreshFailed' : 'common.offline.lastUpdated', { age })}
      </AppText>
      {isOnline && <TextLink label={t('common.actions.retry')} onPress={query.refetch} />}
    </View>
  );
}
