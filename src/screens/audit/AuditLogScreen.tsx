import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { AuditEventRow } from '../../components/audit/AuditEventRow';
import { AuditFilterBar, type AuditFilters } from '../../components/audit/AuditFilterBar';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupedList } from '../../components/common/GroupedList';
import { ListControls } from '../../components/common/ListControls';
import { NoResults } from '../../components/common/NoResults';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ParkSwitcher } from '../../components/parks/ParkSwitcher';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import { useAppDispatch } from '../../store/hooks';
import { buildDaySections } from '../../utils/daySections';
import { hasActiveFilter } from '../../utils/filters';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const { parks } = useMembership();
  const park = useSelectedPark();
  // With one park there is no "All parks", and a filter would hide the organisation's own events.
  const parkId = parks.length > 1 ? park?.id : undefined;
  const [filters, setFilters] = useState<AuditFilters>({});
  const query = usePagedQuery(api.endpoints.listAuditEvents, {
    parkId,
    actorId: filters.actor?.id,
    action: filters.action,
  });
  const events = query.data?.items;
  const sections = useMemo(
    () => buildDaySections(events ?? [], event => event.createdAt, now),
    [events, now],
  );

  // Every write adds an event, and no write lists the Audit tag.
  useFocusEffect(
    useCallback(() => {
      dispatch(api.util.invalidateTags(['Audit']));
    }, [dispatch]),
  );

  return (
    <Screen header={<ScreenHeader title={t('audit.title')} accessory={<ParkSwitcher />} />}>
      <ListControls>
        <AuditFilterBar filters={filters} onChange={setFilters} />
      </ListControls>
      <QueryView query={query}>
        {() => (
          <GroupedList
            query={query}
            sections={sections}
            renderItem={event => <AuditEventRow event={event} showsPark={!park} />}
            empty={
              hasActiveFilter(filters) ? (
                <NoResults controls="filter" onClear={() => setFilters({})} />
              ) : (
                <EmptyState
                  illustration="records"
                  title={t('audit.empty.title')}
                  message={t('audit.empty.message')}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
