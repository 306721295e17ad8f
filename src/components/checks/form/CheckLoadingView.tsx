import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../../hooks/useApiQuery';
import { DetailSkeleton } from '../../common/DetailSkeleton';
import { EmptyState } from '../../common/EmptyState';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';

/** Shown while there is no check: `query` is loading, has failed, or has data that lacks it. */
export function CheckLoadingView({ query }: { query: QueryResult<unknown> }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader exit="close" title={t('checks.title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <EmptyState
            illustration="notFound"
            title={t('common.errors.unavailableTitle')}
            message={t('checks.unavailable')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
