import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ApiError, messageOf } from '../api/ApiError';
import { retryFailedQueries } from '../api/queryClient';
import { openTab } from '../navigation/navigate';
import { usePalette } from '../theme/surface';
import { radius, space } from '../theme/theme';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Column } from './layout';
import { IconDisc } from './ListRow';
import { Text } from './Text';

export function Loading(): ReactNode {
  const { accent } = usePalette();
  return <ActivityIndicator aria-label="Loading" color={accent} style={styles.loading} />;
}

/** Blank cards in the shape of the list that is on its way. */
export function Skeleton({ rows = 3 }: { rows?: number }): ReactNode {
  const { raised } = usePalette();
  return (
    <Column role="progressbar" aria-label="Loading" accessible gap="md">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          {(['60%', '85%', '40%'] as const).map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor: raised }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconDisc icon={icon} size={52} />
      <Text variant="strong" style={styles.centred}>
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

/** Calls fail together, so one tap tries them all again. */
const withOtherFailures = (retry: () => unknown) => (): void => {
  retry();
  void retryFailedQueries();
};

/** A failed load. Where trying again cannot help, it offers the way Home instead. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  if (error instanceof ApiError && (error.status === 403 || error.status === 404)) {
    return (
      <View role="alert">
        <EmptyState
          icon={error.status === 403 ? 'lock-closed-outline' : 'help-circle-outline'}
          title="This is not available"
          message={error.message}
          action={{ label: 'Go to Home', onPress: () => openTab('Home') }}
        />
      </View>
    );
  }
  const unreachable = error instanceof ApiError && error.status === null;
  return (
    <View role="alert">
      <EmptyState
        icon={unreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title="Could not load this"
        message={messageOf(error)}
        action={{ label: 'Try again', onPress: withOtherFailures(onRetry) }}
      />
    </View>
  );
}

/** Why an action failed, beside the control that started it. Nothing when it did not. */
export function ErrorText({ error }: { error: Error | string | null | undefined }): ReactNode {
  if (!error) return null;
  return (
    <Text role="alert" variant="label" tone="danger">
      {typeof error === 'string' ? error : error.message}
    </Text>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Stands in for a query's data: a skeleton, or why it failed. */
export function Pending({ query }: { query: Omit<Loadable<unknown>, 'data'> }): ReactNode {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}

/** A failure in one line, where the rest of the screen is still of use. */
export function RetryLine({
  problem,
  onRetry,
}: {
  problem: string;
  onRetry: () => unknown;
}): ReactNode {
  return (
    <Button
      kind="link"
      icon="cloud-offline-outline"
      label={`${problem}. Try again`}
      onPress={withOtherFailures(onRetry)}
    />
  );
}

/** For a section that is absent when it has nothing to show. With no signal, its page says so once. */
export function MissingNote({
  what,
  query,
}: {
  what: string;
  query: Loadable<unknown>;
}): ReactNode {
  const { error, refetch } = query;
  if (!error || (error instanceof ApiError && error.status === null)) return null;
  return <RetryLine problem={`Could not load ${what}`} onRetry={refetch} />;
}

/** Says that what is on screen is older than it should be. */
export function StaleNote({ query }: { query: Loadable<unknown> }): ReactNode {
  if (!query.error || query.data === undefined) return null;
  return <RetryLine problem="Could not refresh" onRetry={query.refetch} />;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
  skeletonRows?: number;
}

/** Draws a query's data once it is there, with a skeleton before and a retry if it fails. */
export function Loaded<Data>({ query, children, skeletonRows }: LoadedProps<Data>): ReactNode {
  const refused = query.error instanceof ApiError && !query.error.retryable;
  if (query.error && (refused || query.data === undefined)) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.data === undefined) return <Skeleton rows={skeletonRows} />;
  return (
    <>
      <StaleNote query={query} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { padding: space.xl },
  line: { height: 14, borderRadius: radius.round },
  card: { alignItems: 'center', padding: space.xl },
  centred: { textAlign: 'center' },
  action: { marginTop: space.xs, paddingHorizontal: space.xl },
});
