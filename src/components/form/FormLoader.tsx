import { type ReactNode, useState } from 'react';
import type { QueryResult } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { DetailSkeleton } from '../common/DetailSkeleton';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

interface FormLoaderProps<Data> {
  query: QueryResult<Data>;
  title: string;
  subtitle?: string;
  /** Returns the whole screen. */
  children(data: Data): ReactNode;
}

/**
 * Shows a loading or error screen until `query` has data. A form reads its default values once,
 * so data saved on the phone is used only after the first request has failed, or while offline.
 */
export function FormLoader<Data>({ query, children, ...headerProps }: FormLoaderProps<Data>) {
  const isOnline = useIsOnline();
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && (!query.isFetching || !isOnline)) {
    setHasSettled(true);
  }

  if (hasSettled && query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader exit="close" {...headerProps} />}>
      <QueryView query={{ ...query, data: undefined }} skeleton={<DetailSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
