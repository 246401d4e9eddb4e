import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { isRefusal } from '../../api/client';
import { useIsOnline } from '../../stores/connectivity-store';
import { SPACING } from '../../theme/tokens';
import { useToneColors } from '../../theme/use-theme';
import { getErrorMessage } from '../../utils/errors';
import { EmptyState } from './EmptyState';
import { layoutStyles } from './layout';
import { Notice } from './Notice';

const SLOW_RESPONSE_MS = 10_000;

type QueryState<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isFetching' | 'dataUpdatedAt'
>;

export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return isRefusal(error) ? undefined : data;
}

function useIsSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);
  return isSlow;
}

function useRetryAction(): { label: string; onPress: () => void } {
  const queryClient = useQueryClient();
  return {
    label: 'Retry',
    onPress: () =>
      void queryClient
        .cancelQueries({ type: 'active' })
        .then(() => queryClient.invalidateQueries()),
  };
}

function getBannerMessage(query: QueryState, isOnline: boolean, isSlow: boolean): string | null {
  const hasData = getVisibleData(query) !== undefined;
  const lastUpdated = `Last updated ${format(query.dataUpdatedAt, 'MMM d, h:mm a')}.`;
  if (hasData && !isOnline) return `You're offline. ${lastUpdated}`;
  if (isSlow) return 'This is taking longer than usual.';
  return hasData && query.error ? `We couldn't refresh this. ${lastUpdated}` : null;
}

/** Says that the data on screen is old, or that the server is slow. */
export function FreshnessBanner({ query }: { query: QueryState }): ReactElement | null {
  const message = getBannerMessage(query, useIsOnline(), useIsSlow(query.isFetching));
  const retryAction = useRetryAction();
  if (!message) return null;
  return (
    <View style={[layoutStyles.readableWidth, styles.banner]}>
      <Notice tone="waiting" icon="cloud-offline" message={message} action={retryAction} />
    </View>
  );
}

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size={32}
      color={useToneColors().text}
      style={styles.spinner}
    />
  );
}

/** Shown in place of data that is loading or could not be loaded. */
export function QueryPlaceholder({
  query: { error, isFetching },
}: {
  query: QueryState;
}): ReactElement {
  const retryAction = useRetryAction();
  const isOnline = useIsOnline();
  if (!error || isFetching) return <Spinner />;
  if (isRefusal(error))
    return (
      <EmptyState
        icon={error.status === 403 ? 'lock-closed' : 'search'}
        title={error.status === 403 ? 'Locked' : 'Not found'}
        message={error.message}
      />
    );
  return (
    <EmptyState
      icon="cloud-offline"
      tone="waiting"
      title={isOnline ? "This didn't load" : "You're offline"}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}

/** Renders `children` with the query's data, and otherwise its loading, error or offline state. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}): ReactElement {
  const data = getVisibleData(query);
  return (
    <>
      <FreshnessBanner query={query} />
      {data === undefined ? <QueryPlaceholder query={query} /> : children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.page, paddingTop: SPACING.page },
  spinner: { padding: 40 },
});
