import {ErrorState} from './ErrorState';
import {Skeleton} from './Skeleton';
import {StaleDataBanner} from './StaleDataBanner';

/** Renders a query's loading and error states, or children(data). */
export function QueryContent({query, children}) {
  if (query.data === undefined) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={() => query.refetch()} />
    ) : (
      <Skeleton />
    );
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
