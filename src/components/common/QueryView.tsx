import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { QueryResult } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';
import { StaleDataNote } from './StaleDataNote';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loading, error and offline states of `query`, and `children` once it has data. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataNote query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.error || !isOnline) {
    return (
      <ScrollView contentContainerClassName="grow justify-center p-4">
        <ErrorState
          error={query.error}
          onRetry={query.refetch}
          isRetrying={isOnline && query.isFetching}
        />
      </ScrollView>
    );
  }
  return skeleton;
}
