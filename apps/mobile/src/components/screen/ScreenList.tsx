import { FlashList } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';
import { Divider } from '../Card';
import { Column } from '../Layout';
import { ScreenQueryContext } from './screenContexts';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScreenListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled: keep no state in them. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** `rows` joins the items in one card; `cards` leaves a gap between items that are cards themselves. */
  layout?: 'rows' | 'cards';
  /** Scrolls with the list. */
  header?: ReactNode;
  empty?: ReactElement;
}

// The default keeps the old first row in view, which hides a row that a save adds above it.
const CONTENT_POSITION_OPTIONS = { disabled: true };

/** A screen's virtualized list. Inside a `QueryView` it refreshes on pull and loads further pages. */
export function ScreenList<Item>({
  items,
  getKey,
  renderItem,
  layout = 'rows',
  header,
  empty,
}: ScreenListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useContext(ScreenQueryContext);
  const paddingBottom = useBottomInset() + SPACING.lg;

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    if (layout === 'cards') return <View style={styles.spaced}>{renderItem(item, index)}</View>;
    const isLast = index === items.length - 1;
    return (
      <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
        {renderItem(item, index)}
        {!isLast && <Divider />}
      </View>
    );
  }

  function loadNextPage(): void {
    if (query?.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.spaced}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={empty}
      ListFooterComponent={
        query?.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('loading')} style={styles.spinner} />
        ) : null
      }
      onEndReached={loadNextPage}
      refreshControl={useRefreshControl()}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  spaced: { paddingBottom: SPACING.md },
  spinner: { padding: SPACING.lg },
  row: {
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
