import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Paging } from '../api/hooks';
import { NextPage, nextPageLoader, useEndlessScroll } from './endlessScroll';
import { Column } from './layout';
import { useListSpacing } from './listSpacing';
import { PageFrame, usePullToRefresh } from './pageFrame';
import {
  EmptyState,
  ErrorState,
  Skeleton,
  StaleNote,
  type EmptyStateProps,
  type Loadable,
} from './states';

/** What `useApiPages` returns. For a reply with no pages, pass `{ ...query, items }`. */
export interface ListSource<Item> extends Loadable<unknown>, Paging {
  items: readonly Item[];
}

interface PagedListProps<Item> {
  query: ListSource<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Needed for rows that have no `id`. */
  keyOf?: (item: Item) => string;
  empty: EmptyStateProps;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** Stays in view under the list. */
  footer?: ReactNode;
  /** Rows that cost a lot to draw are added a few at a time, so that scrolling does not stall. */
  heavyRows?: boolean;
}

const SMALL_BATCHES = {
  initialNumToRender: 4,
  maxToRenderPerBatch: 3,
  updateCellsBatchingPeriod: 16,
};

const idOf = (item: unknown): string => (item as { id: string }).id;

/** A whole screen of rows: virtualised, endless, with pull to refresh and all three states. */
export function PagedList<Item>({
  query,
  renderItem,
  keyOf = idOf,
  empty,
  header,
  footer,
  heavyRows,
}: PagedListProps<Item>): ReactNode {
  const spacing = useListSpacing();
  const refreshControl = usePullToRefresh(query.refetch);
  const { items, error } = query;
  const endless = useEndlessScroll(items.length, nextPageLoader(query));

  let blank = <EmptyState {...empty} />;
  if (error) blank = <ErrorState error={error} onRetry={query.refetch} />;
  else if (query.data === undefined) blank = <Skeleton />;

  const stale = error !== null && items.length > 0;
  return (
    <PageFrame footer={footer}>
      <FlatList
        {...(heavyRows && SMALL_BATCHES)}
        data={items}
        keyExtractor={(item) => keyOf(item)}
        renderItem={({ item, index }) => <>{renderItem(item, index)}</>}
        ListHeaderComponent={
          header || stale ? (
            <Column gap="md">
              {header}
              {stale && <StaleNote query={query} />}
            </Column>
          ) : null
        }
        ListEmptyComponent={blank}
        ListFooterComponent={<NextPage paging={query} />}
        {...endless}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        {...spacing}
      />
    </PageFrame>
  );
}
