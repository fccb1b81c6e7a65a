import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles/tokens';
import { QueryFallback } from '../feedback/QueryFallback';
import { RefreshErrorNotice, useHasRefreshError } from '../feedback/RefreshErrorNotice';
import { ScrollBody } from './ScrollBody';

// Otherwise a row inserted at the top would stay above the visible area.
const POSITION_ANCHORING = { disabled: true };

const getRowId = (row) => row.id;

function RowSeparator() {
  return <View style={styles.separator} />;
}

/**
 * A recycled list for a query, with its loading, offline, error and empty states, pull to refresh and paging.
 * `rows` defaults to the query's data; each row needs an `id`. `header` scrolls with the list.
 */
export function QueryList({
  query,
  relatedQueries = [],
  rows = query.data,
  header,
  emptyState,
  ...listProps
}) {
  const queries = [query, ...relatedQueries];
  const refreshControl = usePullToRefresh(queries);
  const hasRefreshError = useHasRefreshError(query);
  const headerContent = (
    <>
      <RefreshErrorNotice query={query} />
      {header}
    </>
  );

  if (!rows?.length) {
    return (
      <ScrollBody queries={queries}>
        {headerContent}
        {query.data ? emptyState : <QueryFallback query={query} />}
      </ScrollBody>
    );
  }

  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // fetchNextPage would cancel a running refetch and leave the first pages stale.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={rows}
      tabIndex={0}
      keyExtractor={getRowId}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={POSITION_ANCHORING}
      refreshControl={refreshControl}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        header || hasRefreshError ? <View style={styles.header}>{headerContent}</View> : null
      }
      ListFooterComponent={query.hasNextPage ? <QueryFallback query={query} onRetry={loadNextPage} /> : null}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
