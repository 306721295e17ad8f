import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { restoreEntries } from '../../sync/entryStorage';
import { selectHasWaitingItems, selectUnsentCount } from '../../sync/selectors';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';

/** Says whether anything is left on the phone, above the Sync screen's list. */
export function SyncSummary() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnreadableEntries = useAppSelector(state => state.outbox.hasUnreadableEntries);
  const unsentCount = useAppSelector(selectUnsentCount);
  const hasWaitingItems = useAppSelector(selectHasWaitingItems);

  if (hasUnreadableEntries) {
    return (
      <Notice
        tone="danger"
        message={t('sync.errors.unreadable')}
        action={{ label: t('common.actions.retry'), onPress: () => dispatch(restoreEntries()) }}
      />
    );
  }
  if (unsentCount === 0) {
    return (
      <EmptyState
        illustration="synced"
        title={t('sync.empty.title')}
        message={t('sync.empty.message')}
      />
    );
  }
  return (
    <Notice
      icon="shield-check-outline"
      title={t('sync.summary.title', { count: unsentCount })}
      message={t(hasWaitingItems ? 'sync.summary.waiting' : 'sync.summary.refused')}
    />
  );
}
