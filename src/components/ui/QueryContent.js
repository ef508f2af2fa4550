import { ErrorState } from './ErrorState';

/** Renders `children(data)` of a React Query result, or its skeleton, or its error with Retry. */
export function QueryContent({ query, skeleton, errorTitle, children }) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;
  return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
}
