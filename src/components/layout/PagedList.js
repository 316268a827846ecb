import {ActivityIndicator, FlatList, View} from 'react-native';
import {QueryFallback} from '@components/feedback/QueryFallback';
import {StaleDataBanner} from '@components/feedback/StaleDataBanner';
import {RADII, SPACING} from '@constants/theme';
import {usePullToRefresh} from '@hooks/usePullToRefresh';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {useColumnStyle} from './Column';

/** A virtualized card of rows for a useAdminList query, with all of its states. */
export function PagedList({
  query,
  renderRow,
  getKey = item => item.id,
  emptyState,
  header,
  maxWidth,
  gutter,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const columnStyle = useColumnStyle(maxWidth, gutter);
  const refreshProps = usePullToRefresh(query);
  const items = query.data ?? [];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[columnStyle, styles.content]}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <>
          {query.data && (
            <StaleDataBanner query={query} style={styles.header} />
          )}
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} />
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator color={colors.primaryText} style={styles.footer} />
        ) : null
      }
      renderItem={({item, index}) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}>
          {renderRow(item, index)}
        </View>
      )}
      {...refreshProps}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  content: {flexGrow: 1, paddingVertical: SPACING.lg},
  header: {marginBottom: SPACING.md, gap: SPACING.md},
  footer: {padding: SPACING.lg},
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
