import { Card, spacing, useTheme } from '@chalkline/ui';
import {
  Children,
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';

import { renderKeyboardAwareScrollView } from './ScrollContent';
import { useRefreshControl } from './use-refresh-control';

/** The screen's gutters and the card's borders. */
const FRAME_WIDTH = 2 * spacing.lg + 2;
const END_PADDING = spacing.xs;

/** Widths in points at the default text size. */
export interface GridSizes {
  minLeadingWidth: number;
  minColumnWidth: number;
  maxColumnWidth: number;
  /** How much of the next column is visible, as a cue that the grid scrolls. */
  overflowWidth?: number;
}

interface GridLayout {
  viewportWidth: number;
  leadingWidth: number;
  columnWidth: number;
  /** The number of columns in view beside the leading one. */
  visibleCount: number;
}

const GridContext = createContext<(GridLayout & { scrollX: Animated.Value }) | null>(null);

interface StickyGridProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Returns a `StickyGridRow`, which `header` and `footer` also are. */
  renderRow(item: Item, index: number): ReactElement;
  header: ReactElement;
  footer?: ReactElement;
  columnCount: number;
  sizes: GridSizes;
  /** Opens at the last column, and returns to it when one is added. */
  startsAtEnd?: boolean;
  /** The column to scroll into view, or -1 for none. */
  activeColumnIndex?: number;
  /** Runs when the user starts to drag the rows. */
  onDragStart?(): void;
  onRefresh(): Promise<unknown>;
}

/** A screen-wide table that scrolls both ways while its header and leading column stay in view. */
export function StickyGrid<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  columnCount,
  sizes,
  startsAtEnd = false,
  activeColumnIndex = -1,
  onDragStart,
  onRefresh,
}: StickyGridProps<Item>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [scrollX] = useState(() => new Animated.Value(0));
  const scrollViewRef = useRef<ScrollView>(null);
  const measuredWidthRef = useRef(0);
  const offsetRef = useRef(0);
  const refreshControl = useRefreshControl(onRefresh);
  const grid = useMemo(
    () => ({ ...calculateLayout(width - FRAME_WIDTH, fontScale, columnCount, sizes), scrollX }),
    [width, fontScale, columnCount, sizes, scrollX],
  );
  const contentWidth = grid.leadingWidth + columnCount * grid.columnWidth + END_PADDING;

  /** Scrolls to the offset nearest to `preferredOffset` at which the active column is visible. */
  function scrollToOffset(preferredOffset: number): void {
    const maxOffset = activeColumnIndex * grid.columnWidth;
    const minOffset = maxOffset - (grid.visibleCount - 1) * grid.columnWidth;
    const x =
      activeColumnIndex < 0
        ? preferredOffset
        : Math.min(maxOffset, Math.max(minOffset, preferredOffset));
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  const revealActiveColumn = useEffectEvent(() => scrollToOffset(offsetRef.current));
  useEffect(() => {
    if (activeColumnIndex >= 0) {
      revealActiveColumn();
    }
  }, [activeColumnIndex]);

  useEffect(() => {
    const listenerId = scrollX.addListener(({ value }) => {
      offsetRef.current = value;
    });
    return () => scrollX.removeListener(listenerId);
  }, [scrollX]);

  function handleContentSizeChange(measuredWidth: number): void {
    if (startsAtEnd && measuredWidth > 0 && measuredWidth !== measuredWidthRef.current) {
      measuredWidthRef.current = measuredWidth;
      scrollToOffset(measuredWidth - grid.viewportWidth);
    }
  }

  return (
    <Card isFlexible style={styles.card}>
      <GridContext value={grid}>
        <Animated.ScrollView
          ref={scrollViewRef}
          horizontal
          bounces={false}
          overScrollMode="never"
          persistentScrollbar
          snapToInterval={grid.columnWidth}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={1}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
            useNativeDriver: true,
          })}
          onContentSizeChange={handleContentSizeChange}
        >
          <View style={{ width: contentWidth }}>
            {header}
            {/* FlashList would recycle a focused input into another row. */}
            <FlatList
              data={items}
              keyExtractor={getKey}
              renderItem={({ item, index }) => renderRow(item, index)}
              ListFooterComponent={footer}
              renderScrollComponent={renderKeyboardAwareScrollView}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              onScrollBeginDrag={onDragStart}
              removeClippedSubviews={false}
              nestedScrollEnabled
              style={styles.list}
            />
          </View>
        </Animated.ScrollView>
      </GridContext>
    </Card>
  );
}

interface StickyGridRowProps extends PropsWithChildren {
  leading: ReactNode;
  /** Spans the visible width below the cells. */
  message?: ReactNode;
}

/** A row of a `StickyGrid`, with one child for each column. */
export function StickyGridRow({ leading, message, children }: StickyGridRowProps): ReactNode {
  const { palette } = useTheme();
  const grid = use(GridContext);
  if (!grid) {
    throw new Error('StickyGridRow was rendered outside StickyGrid.');
  }
  const stickyStyle = { transform: [{ translateX: grid.scrollX }] };
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <View style={[styles.row, colors]}>
      <View style={styles.cells}>
        <Animated.View style={[styles.leading, colors, stickyStyle, { width: grid.leadingWidth }]}>
          {leading}
        </Animated.View>
        {Children.map(children, (cell) => (
          <View style={[styles.cell, { width: grid.columnWidth }]}>{cell}</View>
        ))}
      </View>
      {message ? (
        <Animated.View style={[styles.message, stickyStyle, { width: grid.viewportWidth }]}>
          {message}
        </Animated.View>
      ) : null}
    </View>
  );
}

/** Fits a whole number of columns into `viewportWidth`. The leading column takes the rest. */
function calculateLayout(
  viewportWidth: number,
  fontScale: number,
  columnCount: number,
  sizes: GridSizes,
): GridLayout {
  const availableWidth = viewportWidth - END_PADDING - sizes.minLeadingWidth;
  const fittingCount = Math.floor(availableWidth / (sizes.minColumnWidth * fontScale));
  const visibleCount = Math.max(1, Math.min(columnCount, fittingCount));
  const overflowWidth = visibleCount < columnCount ? (sizes.overflowWidth ?? 0) : 0;
  const columnWidth = Math.floor(
    Math.min(sizes.maxColumnWidth * fontScale, (availableWidth - overflowWidth) / visibleCount),
  );
  const leadingWidth = viewportWidth - END_PADDING - overflowWidth - visibleCount * columnWidth;
  return { viewportWidth, leadingWidth, columnWidth, visibleCount };
}

const styles = StyleSheet.create({
  card: { padding: 0, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { flex: 1 },
  row: { borderBottomWidth: 1 },
  cells: { flexDirection: 'row' },
  leading: {
    zIndex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRightWidth: 1,
  },
  cell: { justifyContent: 'center', paddingVertical: spacing.xs, paddingLeft: spacing.xs },
  message: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
