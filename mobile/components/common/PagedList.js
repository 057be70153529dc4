import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useBusyAction } from '../../hooks/useBusyAction.js';
import { fetchNextPage, refreshActiveQueries } from '../../services/queries.js';
import { useIsOffline } from '../../stores/connectionStore.js';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import { getItemKey } from '../../utils/pagedLists.js';
import Button from './Button.js';
import QueryPlaceholder from './QueryPlaceholder.js';

// In screen heights. Rows far below the fold are not mounted until the list is scrolled.
const RESTING_WINDOW_SIZE = 2;
const SCROLLING_WINDOW_SIZE = 7;
const INITIAL_ROWS_BELOW_HEADER = 4;

function NextPageStatus({ nextPage }) {
  const { t } = useTranslation();
  if (nextPage.isBusy) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.navy} />;
  }
  return (
    <Button
      label={t(nextPage.hasFailed ? 'query.moreFailed' : 'query.more')}
      variant="text"
      onPress={nextPage.run}
    />
  );
}

/** A virtualized list for a paged `query`, with its loading, `empty` and failed states. */
export default function PagedList({
  query,
  items = query.data?.items,
  header,
  empty,
  renderItem,
  inverted = false,
}) {
  const [windowSize, setWindowSize] = useState(RESTING_WINDOW_SIZE);
  const isOffline = useIsOffline();
  const pullToRefresh = useBusyAction(refreshActiveQueries);
  const nextPage = useBusyAction(() => fetchNextPage(query.url));
  const canLoadMore = Boolean(query.data?.nextCursor) && !isOffline;

  return (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      inverted={inverted}
      ListHeaderComponent={header && <View style={layout.stack}>{header}</View>}
      ListEmptyComponent={
        <View>{query.data || !query.url ? empty : <QueryPlaceholder query={query} />}</View>
      }
      ListFooterComponent={canLoadMore && <NextPageStatus nextPage={nextPage} />}
      onEndReached={() => canLoadMore && !nextPage.hasFailed && nextPage.run()}
      refreshing={pullToRefresh.isBusy}
      onRefresh={inverted ? undefined : pullToRefresh.run}
      tabIndex={0}
      windowSize={windowSize}
      onScroll={() => setWindowSize(SCROLLING_WINDOW_SIZE)}
      initialNumToRender={header ? INITIAL_ROWS_BELOW_HEADER : undefined}
      // Clipping would detach a focused field or a map in the header on Android.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      ItemSeparatorComponent={Separator}
    />
  );
}

// The list does not count a flex gap when it measures its rows.
function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
  separator: { height: spacing.sm },
});
