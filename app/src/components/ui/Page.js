// The scrolling body of a screen: centred, clear of the bars, with pull to refresh.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { FlatList, RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '@theme';
import { Empty, Loaded, LoadFailed, Skeleton } from './States';

function useScrollProps(queries, maxWidth) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a page that holds nothing to focus.
    tabIndex: 0,
    contentContainerStyle: [
      styles.content,
      { maxWidth, paddingBottom: space.lg + (tabBarHeight ?? insets.bottom) },
    ],
    refreshControl:
      queries.length > 0 ? (
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={colors.teal}
          colors={[colors.teal]}
        />
      ) : undefined,
  };
}

/** `refreshes` lists the queries that a pull refetches. `narrow` is for forms. */
export const Page = ({ refreshes = [], narrow = false, ...props }) => (
  <ScrollView {...useScrollProps(refreshes, narrow ? size.form : size.content)} {...props} />
);

/** A page that lists a query's items, and asks for more as it scrolls. `empty` holds Empty's props. */
export function ListPage({ query, refreshes = [], header, empty, renderItem, ...props }) {
  const loadMore = () => query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage();
  const more = query.isFetchNextPageError ? <LoadFailed query={query} /> : <Skeleton rows={1} />;
  return (
    <FlatList
      {...useScrollProps([query, ...refreshes], size.content)}
      data={query.data}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => <Empty {...empty} />}</Loaded>}
      ListFooterComponent={query.hasNextPage ? more : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', alignSelf: 'center', gap: space.md, padding: space.lg },
});
