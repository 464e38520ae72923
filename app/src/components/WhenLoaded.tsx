import type { ReactNode } from 'react';
import { ApiError } from '../api/ApiError';
import { Page } from './Page';
import { Pending, type Loadable } from './states';

interface WhenLoadedProps<Data> {
  query: Loadable<Data> & { isFetchedAfterMount?: boolean };
  /** Light before a form. */
  surface?: 'dark' | 'light';
  /** Pass over a cached copy, as a form must whose save replaces every fact. */
  fresh?: boolean;
  children: (data: Data) => ReactNode;
}

/** For a list or a form that is a whole screen itself: a page stands in until its data is there. */
export function WhenLoaded<Data>({
  query,
  surface,
  fresh,
  children,
}: WhenLoadedProps<Data>): ReactNode {
  const gone = query.error instanceof ApiError && query.error.status === 404;
  const outdated = fresh && !query.isFetchedAfterMount;
  if (query.data !== undefined && !gone && !outdated) return children(query.data);
  return (
    <Page surface={surface}>
      <Pending query={query} />
    </Page>
  );
}
