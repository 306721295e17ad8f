import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { keepAsExtraRecord } from '../../sync/outboxActions';
import type { TaskOutboxItem } from '../../sync/taskItems';
import { canKeepAsExtraRecord } from '../../sync/selectors';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Gives the server's reason and the way forward. Renders nothing unless `item` was refused. */
export function RefusedItemNotice({ item }: { item: TaskOutboxItem | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const keepAction = useAsyncAction((clientId: string) => dispatch(keepAsExtraRecord(clientId)));
  if (!item?.refusal) {
    return null;
  }
  const action = canKeepAsExtraRecord(item)
    ? { label: t('sync.actions.keepAsExtra'), onPress: () => keepAction.run(item.clientId) }
    : { label: t('checks.refusal.review'), onPress: () => navigation.navigate('Sync') };
  return (
    <>
      <Notice tone="danger" title={t('checks.refusal.title')} message={item.refusal.message} />
      <Button variant="secondary" {...action} />
    </>
  );
}
