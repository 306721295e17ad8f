import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { usePark } from '../../hooks/useMembership';
import type { OutboxItem } from '../../sync/types';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface UnsentRecordScreenProps extends PropsWithChildren {
  title: string;
  /** Undefined once the item has been discarded. */
  item: OutboxItem | undefined;
}

/** The read-only detail screen of a record that exists only in the outbox. */
export function UnsentRecordScreen({ title, item, children }: UnsentRecordScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const park = usePark(item?.parkId);
  return (
    <Screen header={<ScreenHeader title={title} subtitle={park?.name} />}>
      <ScrollContent>
        {item ? (
          <Notice
            tone={item.status === 'refused' ? 'danger' : 'primary'}
            message={item.refusal?.message ?? t('common.unsent.waiting')}
            action={{
              label: t('common.unsent.openSync'),
              onPress: () => navigation.navigate('Sync'),
            }}
          />
        ) : (
          <EmptyState
            illustration="notFound"
            title={t('common.errors.unavailableTitle')}
            message={t('common.unsent.goneMessage')}
          />
        )}
        {children}
      </ScrollContent>
    </Screen>
  );
}
