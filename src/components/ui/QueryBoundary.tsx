import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './EmptyState';
import { SkeletonList } from './Skeleton';

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isError'> & {
    refetch(): unknown;
  };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Keeps showing loaded data when a later refetch fails. */
export function QueryBoundary<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
