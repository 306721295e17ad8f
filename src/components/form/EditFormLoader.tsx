import type { ReactNode } from 'react';
import type { QueryResult } from '../../hooks/useApiQuery';
import { DetailSkeleton } from '../common/DetailSkeleton';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

interface EditFormLoaderProps<Data> {
  title: string;
  query: QueryResult<Data>;
  /** Renders the FormScreen. */
  children(data: Data): ReactNode;
}

/** Shows the loading and error states of the record that a form edits. */
export function EditFormLoader<Data>({ title, query, children }: EditFormLoaderProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader exit="close" title={title} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {children}
      </QueryView>
    </Screen>
  );
}
