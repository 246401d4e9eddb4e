import type { ReactElement, ReactNode } from 'react';
import { type FlatListProps, View } from 'react-native';
import type { PagesQuery } from '../../api/hook-factories';
import { Button, type ButtonProps } from './Button';
import { CardList, LIST_WINDOW_SIZE } from './CardList';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from './FloatingButton';
import { Column } from './layout';
import { FreshnessBanner, getVisibleData, QueryPlaceholder } from './QueryView';

/** The props of a virtualized list that loads further pages of `query` as it scrolls. */
export function getPagingProps<Item>(
  query: PagesQuery<Item>,
): Pick<
  FlatListProps<Item>,
  'data' | 'windowSize' | 'onEndReached' | 'onEndReachedThreshold' | 'ListFooterComponent'
> {
  // Joining a refetch in flight instead of cancelling it keeps its fresh rows.
  const loadNextPage = (): Promise<unknown> => query.fetchNextPage({ cancelRefetch: false });
  return {
    data: getVisibleData(query),
    windowSize: LIST_WINDOW_SIZE,
    onEndReachedThreshold: 1.5,
    onEndReached: query.hasNextPage ? () => void loadNextPage() : undefined,
    ListFooterComponent: query.hasNextPage ? (
      <Button variant="text" label="Load more" requiresConnection onPress={loadNextPage} />
    ) : (
      <View />
    ),
  };
}

interface PagedListProps<Item> {
  query: PagesQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps | null;
  header?: ReactNode;
  floatingAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  floatingAction,
}: PagedListProps<Item>): ReactElement {
  const pagingProps = getPagingProps(query);
  const emptyState = empty && <EmptyState {...empty} />;
  return (
    <>
      <FreshnessBanner query={query} />
      <CardList
        {...pagingProps}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header ? <Column>{header}</Column> : null}
        ListEmptyComponent={pagingProps.data ? emptyState : <QueryPlaceholder query={query} />}
        ListFooterComponentStyle={floatingAction && { marginBottom: FLOATING_BUTTON_CLEARANCE }}
      />
      {floatingAction && <FloatingButton {...floatingAction} />}
    </>
  );
}
