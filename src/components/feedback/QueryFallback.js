import {ErrorState} from './ErrorState';
import {Skeleton} from './Skeleton';

/** The loading or error state of a query that has no data. */
export function QueryFallback({query}) {
  return query.isError ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <Skeleton />
  );
}
