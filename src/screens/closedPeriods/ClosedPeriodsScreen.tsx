import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { ClosedPeriodRow } from '../../components/closedPeriods/ClosedPeriodRow';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { GroupedList } from '../../components/common/GroupedList';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { usePark } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';

export function ClosedPeriodsScreen({ navigation, route }: ScreenProps<'ClosedPeriods'>) {
  const { parkId } = route.params;
  const { t } = useTranslation();
  const park = usePark(parkId);
  const today = useToday();
  const query = usePagedQuery(api.endpoints.listClosedPeriods, { parkId });
  const addAction = {
    icon: 'plus',
    label: t('closedPeriods.add'),
    onPress: () => navigation.navigate('ClosedPeriodEdit', { parkId }),
  } as const;

  return (
    <Screen header={<ScreenHeader title={t('closedPeriods.title')} subtitle={park?.name} />}>
      <QueryView query={query}>
        {({ items }) => (
          <GroupedList
            query={query}
            sections={[
              {
                key: 'current',
                heading: { title: t('closedPeriods.current') },
                items: items.filter(period => period.endsOn >= today).reverse(),
              },
              {
                key: 'past',
                heading: { title: t('closedPeriods.past') },
                items: items.filter(period => period.endsOn < today),
              },
            ]}
            renderItem={period => <ClosedPeriodRow period={period} today={today} />}
            empty={
              <EmptyState
                illustration="closedSeason"
                title={t('closedPeriods.emptyTitle')}
                message={t('closedPeriods.emptyMessage')}
                action={addAction}
              />
            }
            footer={
              items.length > 0 && <Notice tone="neutral" message={t('closedPeriods.explanation')} />
            }
            hasFloatingButton
          />
        )}
      </QueryView>
      {query.data?.items.length !== 0 && <FloatingButton {...addAction} />}
    </Screen>
  );
}
