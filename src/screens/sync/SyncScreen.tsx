import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { GroupedList } from '../../components/common/GroupedList';
import { Screen } from '../../components/common/Screen';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { OutboxRow } from '../../components/sync/OutboxRow';
import { SyncSummary } from '../../components/sync/SyncSummary';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { discardItem } from '../../sync/outboxActions';
import { selectAttentionItems, selectSentItems } from '../../sync/selectors';
import { selectSendQueue } from '../../sync/sendOrder';
import { syncNow } from '../../sync/syncTriggers';
import type { OutboxItem } from '../../sync/types';
import { showErrorToast } from '../../utils/toast';

export function SyncScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const isOnline = useIsOnline();
  const attentionItems = useAppSelector(selectAttentionItems);
  const waitingItems = useAppSelector(selectSendQueue);
  const sentItems = useAppSelector(selectSentItems);
  const discardSheet = useSheet();
  const [itemToDiscard, setItemToDiscard] = useState<OutboxItem>();

  const manualSync = useAsyncAction(async () => {
    if (!(await dispatch(syncNow()))) {
      showErrorToast(t('common.errors.unreachable'));
    }
  });

  const sections = useMemo(() => {
    const createSection = (key: 'attention' | 'waiting' | 'sent', items: OutboxItem[]) => ({
      key,
      heading: { title: t(`sync.sections.${key}`) },
      items: items.map(item => ({ id: item.clientId, item })),
    });
    return [
      createSection('attention', attentionItems),
      createSection('waiting', waitingItems),
      createSection('sent', sentItems),
    ];
  }, [t, attentionItems, waitingItems, sentItems]);

  const { open: openDiscardSheet } = discardSheet;
  const confirmDiscard = useCallback(
    (item: OutboxItem) => {
      setItemToDiscard(item);
      openDiscardSheet();
    },
    [openDiscardSheet],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('sync.title')}
          subtitle={t(isOnline ? 'sync.connection.online' : 'sync.connection.offline')}
        />
      }
    >
      <GroupedList
        sections={sections}
        renderItem={({ item }) => <OutboxRow item={item} now={now} onDiscard={confirmDiscard} />}
        header={<SyncSummary />}
        empty={null}
      />
      {waitingItems.length > 0 && (
        <ScreenFooter>
          <Button
            icon="cloud-upload-outline"
            label={t('sync.actions.sendNow')}
            isBusy={manualSync.isBusy}
            onPress={manualSync.run}
          />
        </ScreenFooter>
      )}
      <ConfirmSheet
        sheet={discardSheet}
        title={t('sync.discard.title', { title: itemToDiscard?.title ?? '' })}
        message={t('sync.discard.message')}
        confirmLabel={t('sync.discard.confirm')}
        cancelLabel={t('sync.discard.cancel')}
        needsConnection={false}
        onConfirm={() => itemToDiscard && dispatch(discardItem(itemToDiscard.clientId))}
      />
    </Screen>
  );
}
