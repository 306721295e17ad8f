import { useTranslation } from 'react-i18next';
import { api, type ComplianceBreakdown, type ModuleKey } from '../../api/generatedApi';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { DetailSkeleton } from '../../components/common/DetailSkeleton';
import { QueryView } from '../../components/common/QueryView';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { FormulaCard } from '../../components/compliance/FormulaCard';
import { ModuleScoreRow } from '../../components/compliance/ModuleScoreRow';
import { OutcomeCard } from '../../components/compliance/OutcomeCard';
import type { OutcomeFilter } from '../../components/compliance/outcomes';
import { TrendCard } from '../../components/compliance/TrendCard';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership, usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

export function ComplianceScreen({ navigation, route }: ScreenProps<'Compliance'>) {
  const { parkId } = route.params;
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const park = usePark(parkId);
  const query = useApiQuery(api.endpoints.getCompliance, { parkId });

  function openTasks(filter: OutcomeFilter, moduleKey?: ModuleKey) {
    navigation.navigate('TaskList', { parkId, moduleKey, filter });
  }

  function renderBreakdown(breakdown: ComplianceBreakdown) {
    if (breakdown.total.scoredCount === 0) {
      return (
        <EmptyState
          illustration="reports"
          title={t('dashboard.breakdown.empty.title')}
          message={t('dashboard.breakdown.empty.message')}
        />
      );
    }
    return (
      <>
        <FormulaCard breakdown={breakdown} />
        <SectionHeading title={t('dashboard.breakdown.trend')} />
        <TrendCard days={breakdown.days} />
        <SectionHeading title={t('dashboard.breakdown.outcomes')} />
        <OutcomeCard summary={breakdown.total} onSelect={openTasks} />
        <SectionHeading title={t('dashboard.breakdown.modules')} />
        <RowGroup>
          {breakdown.modules.map(summary => (
            <ModuleScoreRow
              key={summary.moduleKey}
              summary={summary}
              onSelect={filter => openTasks(filter, summary.moduleKey)}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('dashboard.breakdown.title')}
          subtitle={joinDetails(
            parkId ? park?.name : t('common.allParks'),
            t('dashboard.breakdown.period'),
          )}
          actions={
            isManager && (
              <IconButton
                icon="file-chart-outline"
                label={t('dashboard.breakdown.createReport')}
                onPress={() => navigation.navigate('Reports', { parkId })}
              />
            )
          }
        />
      }
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {breakdown => (
          <ScrollContent onRefresh={query.refetch}>{renderBreakdown(breakdown)}</ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
