import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../store/hooks';
import { selectIsDiscardable } from '../../sync/selectors';
import type { OutboxItem } from '../../sync/types';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ProgressBar } from '../common/ProgressBar';
import { TextLink } from '../common/TextLink';
import { SyncBadge } from './SyncBadge';

/** The state of a waiting item on the Sync screen. */
export function SendProgress({ item, onDiscard }: { item: OutboxItem; onDiscard(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const send = useAppSelector(({ outbox: { activeSend } }) =>
    activeSend?.clientId === item.clientId ? activeSend : undefined,
  );
  const hasFailed = useAppSelector(state => item.clientId in state.outbox.retries);
  const isDiscardable = useAppSelector(state => selectIsDiscardable(state, item));
  const upload = send?.upload;
  const sendingLabel = upload
    ? t('sync.uploading', { position: upload.photoIndex + 1, total: upload.photoCount })
    : t('sync.states.sending');

  function renderBadge() {
    if (send) {
      return <Badge tone="primary" icon="cloud-upload-outline" label={sendingLabel} />;
    }
    if (hasFailed && isOnline) {
      return <Badge tone="warning" icon="refresh" label={t('sync.states.retrying')} />;
    }
    return <SyncBadge item={item} />;
  }

  return (
    <View className="-mt-1 gap-2 pb-3 pl-[72px] pr-4">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        {renderBadge()}
        {isDiscardable && <TextLink label={t('sync.actions.discard')} onPress={onDiscard} />}
      </View>
      {upload && (
        <ProgressBar
          label={sendingLabel}
          fraction={(upload.photoIndex + upload.fraction) / upload.photoCount}
        />
      )}
      {item.isOutcomeUnknown && !send && (
        <AppText variant="caption" color="foreground-muted">
          {t('sync.outcomeUnknown')}
        </AppText>
      )}
    </View>
  );
}
