import { useEffect, useRef, useState, type ComponentPropsWithRef } from 'react';
import type { FlatList } from 'react-native';

import type { MessageRowData } from './message-rows';

/** Within this distance of the newest message, the list follows new ones. */
const AUTOSCROLL_DISTANCE = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_DISTANCE };

interface MessageScroll {
  /** Spread onto the inverted list. */
  listProps: Partial<ComponentPropsWithRef<typeof FlatList<MessageRowData>>>;
  /** The row at which the list opens. The first render must include it. */
  initialIndex: number;
  isScrolledUp: boolean;
  scrollToNewest(): void;
}

/** Opens at the first unread of `rows`, newest first, and follows the user's own messages. */
export function useMessageScroll(rows: readonly MessageRowData[]): MessageScroll {
  const listRef = useRef<FlatList<MessageRowData>>(null);
  const hasOpenedRef = useRef(false);
  const [initialIndex] = useState(() =>
    Math.max(
      rows.findIndex((row) => row.isFirstUnread),
      0,
    ),
  );
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const newestOwnId = rows[0]?.isOwn ? rows[0].message.clientId : undefined;

  useEffect(() => {
    if (newestOwnId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestOwnId]);

  function scrollToInitialIndex(): void {
    if (!hasOpenedRef.current && initialIndex > 0) {
      hasOpenedRef.current = true;
      // The rows report their layout after the content reports its size.
      requestAnimationFrame(() =>
        listRef.current?.scrollToIndex({ index: initialIndex, viewPosition: 1, animated: false }),
      );
    }
  }

  return {
    initialIndex,
    isScrolledUp,
    scrollToNewest: () => listRef.current?.scrollToOffset({ offset: 0 }),
    listProps: {
      ref: listRef,
      maintainVisibleContentPosition: SCROLL_ANCHOR,
      onContentSizeChange: scrollToInitialIndex,
      onScrollToIndexFailed: ({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false }),
      onScroll: ({ nativeEvent }) =>
        setIsScrolledUp(nativeEvent.contentOffset.y > AUTOSCROLL_DISTANCE),
    },
  };
}
