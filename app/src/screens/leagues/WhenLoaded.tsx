import type { ReactNode } from 'react';
import { ApiError } from '../../api/ApiError';
import { Page } from '../../components/Page';
import { Loaded, type Loadable } from '../../components/states';

interface WhenLoadedProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** For a list or a form that is a whole screen itself: a page stands in until its data is there. */
export function WhenLoaded<Data>({ query, children }: WhenLoadedProps<Data>): ReactNode {
  const gone = query.error instanceof ApiError && query.error.status === 404;
  if (query.data !== undefined && !gone) return children(query.data);
  return (
    <Page>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}
