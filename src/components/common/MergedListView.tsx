import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import type { Page } from '../../api/pagedApi';
import type { QueryResult } from '../../hooks/useApiQuery';
import { ListSkeleton } from './ListSkeleton';
import { QueryView } from './QueryView';
import { SectionPlaceholder } from './SectionPlaceholder';

interface MergedListViewProps<Item> {
  query: QueryResult<Page<Item>>;
  /** Records that the phone holds and `query` lacks. */
  localItems: Item[];
  rowSkeleton: ReactNode;
  /** `footer` is set while the server's part of the list is missing, and says why. */
  children(items: Item[], footer?: ReactNode): ReactNode;
}

/** A QueryView for a list that must show `localItems` even if `query` has never loaded. */
export function MergedListView<Item>({
  query,
  localItems,
  rowSkeleton,
  children,
}: MergedListViewProps<Item>) {
  const { t } = useTranslation();
  if (query.data === undefined && localItems.length > 0) {
    return children(
      localItems,
      <SectionPlaceholder
        query={query}
        icon="cloud-off-outline"
        offlineMessage={t('common.offline.partialList')}
        errorMessage={getErrorMessage(query.error)}
      />,
    );
  }
  return (
    <QueryView query={query} skeleton={<ListSkeleton row={rowSkeleton} />}>
      {page => children([...localItems, ...page.items])}
    </QueryView>
  );
}
