import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document, ExpiryStatus, ModuleKey } from '../../api/generatedApi';
import {
  type DocumentFilters,
  type DocumentScope,
  useDocumentList,
} from '../../hooks/useDocumentList';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { groupBy } from '../../utils/collections';
import { compareByExpiry } from '../../utils/expiry';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { GroupedList } from '../common/GroupedList';
import { NoResults } from '../common/NoResults';
import { QueryView } from '../common/QueryView';
import { ScrollContent } from '../common/ScrollContent';
import type { SearchState } from '../common/SearchableScreen';
import type { SectionHeadingProps } from '../common/SectionHeading';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { CategoryChips } from './CategoryChips';
import { DocumentRow } from './DocumentRow';
import { ExpiryListSkeleton } from './ExpiryListSkeleton';
import { ExpiryFilter } from './ExpiryFilter';

interface DocumentListProps {
  scope: DocumentScope;
  search: SearchState;
  initialStatus?: ExpiryStatus;
  /** For a screen whose header has no search of its own. */
  searchField?: ReactNode;
  /** Shown above the rows, and above the empty state. */
  summary?: ReactNode;
}

/** The documents of a park or a module, with their filters and the upload button. */
export function DocumentList({
  scope,
  search,
  initialStatus,
  searchField,
  summary,
}: DocumentListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager, parks } = useMembership();
  const today = useToday();
  const [filters, setFilters] = useState<DocumentFilters>({ expiryStatus: initialStatus });
  const query = useDocumentList(scope, { ...filters, search: search.text }, today);
  const isFiltered = Boolean(filters.category || filters.expiryStatus || search.text);
  const canUpload = isManager && parks.length > 0;
  const { parkId } = scope;
  const openUpload = () => navigation.navigate('DocumentUpload', scope);

  function clearFilters() {
    setFilters({});
    search.clear();
  }

  function buildHeading(moduleKey: ModuleKey, documents: Document[]): SectionHeadingProps {
    const hasCoverage = isManager && parkId && documents.some(document => document.assetId);
    return {
      title: t(`moduleNames.${moduleKey}`),
      leading: <ModuleIllustration moduleKey={moduleKey} size={32} />,
      action: hasCoverage
        ? {
            label: t('documents.coverage.link'),
            onPress: () => navigation.navigate('DocumentCoverage', { parkId, moduleKey }),
          }
        : undefined,
    };
  }

  function buildModuleSections(items: Document[]) {
    return groupBy(items, item => item.moduleKey).map(([moduleKey, documents]) => ({
      key: moduleKey,
      heading: scope.moduleKey ? undefined : buildHeading(moduleKey, documents),
      items: documents,
    }));
  }

  return (
    <QueryView query={query} skeleton={<ExpiryListSkeleton hasChips />}>
      {({ items, counts }) =>
        items.length === 0 && !isFiltered ? (
          <ScrollContent onRefresh={query.refetch}>
            {summary}
            <EmptyState
              illustration="documents"
              title={t('documents.empty.title')}
              message={t(isManager ? 'documents.empty.manager' : 'documents.empty.staff')}
              action={
                canUpload
                  ? { label: t('documents.upload'), icon: 'upload', onPress: openUpload }
                  : undefined
              }
            />
          </ScrollContent>
        ) : (
          <>
            <GroupedList
              query={query}
              hasFloatingButton={canUpload}
              header={
                <>
                  {searchField}
                  <ExpiryFilter
                    counts={counts}
                    selectedStatus={filters.expiryStatus}
                    onSelect={expiryStatus => setFilters({ ...filters, expiryStatus })}
                  />
                  {!search.text && summary}
                  <CategoryChips filters={filters} onChange={setFilters} />
                </>
              }
              sections={
                search.text
                  ? [{ key: 'matches', items: [...items].sort(compareByExpiry) }]
                  : buildModuleSections(items)
              }
              renderItem={item => (
                <DocumentRow
                  document={item}
                  today={today}
                  showsPark={!parkId}
                  showsModule={Boolean(search.text) && !scope.moduleKey}
                />
              )}
              empty={
                query.isFetching ? null : (
                  <NoResults controls="searchAndFilter" onClear={clearFilters} />
                )
              }
            />
            {canUpload && (
              <FloatingButton icon="upload" label={t('documents.upload')} onPress={openUpload} />
            )}
          </>
        )
      }
    </QueryView>
  );
}
