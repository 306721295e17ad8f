import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectOutboxItems } from '../../sync/selectors';
import { Notice } from '../common/Notice';

/** Warns that a report of `parkId` lacks the items that are still in the outbox. */
export function UnsentItemsNotice({ parkId }: { parkId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(
    state =>
      selectOutboxItems(state).filter(item => item.parkId === parkId && item.status !== 'sent')
        .length,
  );
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('reports.unsent', { count })}
      action={{ label: t('common.unsent.openSync'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}
