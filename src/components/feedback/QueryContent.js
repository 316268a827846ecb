import {QueryFallback} from './QueryFallback';
import {StaleDataBanner} from './StaleDataBanner';

/** Renders a query's loading and error states, or children(data). */
export function QueryContent({query, children}) {
  if (query.data === undefined) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
