import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useOptionalMembership } from '../../hooks/useMembership';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getReopeningRoute } from '../../sync/drafts';
import { keepAsExtraRecord, retryItem } from '../../sync/outboxActions';
import { canKeepAsExtraRecord } from '../../sync/selectors';
import type { OutboxItem } from '../../sync/types';
import { showErrorToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** The server's message for a refused item, and what the user can do about it. */
export function RefusalActions({ item, onDiscard }: { item: OutboxItem; onDiscard(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  // A removed member can still open the Sync screen, but no form.
  const isMember = useOptionalMembership() !== null;
  const draft = useAppSelector(state => state.outbox.drafts[item.clientId]);
  const canKeepAsExtra = canKeepAsExtraRecord(item);

  function requeueItem(createAction: typeof retryItem) {
    dispatch(createAction(item.clientId)).catch(error => showErrorToast(getErrorMessage(error)));
  }

  return (
    <View className="gap-2 px-4 pb-4">
      <Notice tone="danger" message={getErrorMessage(item.refusal)} />
      {canKeepAsExtra && (
        <Button
          label={t('sync.actions.keepAsExtra')}
          onPress={() => requeueItem(keepAsExtraRecord)}
        />
      )}
      {!canKeepAsExtra && isMember && draft && (
        <Button
          icon="pencil-outline"
          label={t('sync.actions.editAndResend')}
          onPress={() => {
            const { name, params } = getReopeningRoute(item.clientId, draft);
            navigation.dispatch(StackActions.push(name, params));
          }}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.actions.retry')}
          onPress={() => requeueItem(retryItem)}
          className="min-w-[45%] grow"
        />
        <Button
          variant="muted"
          icon="trash-can-outline"
          label={t('sync.actions.discard')}
          onPress={onDiscard}
          className="min-w-[45%] grow"
        />
      </View>
    </View>
  );
}
