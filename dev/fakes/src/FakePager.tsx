import type { PagerProps } from '@chalkline/staff-app/adapters';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type PointerEvent } from 'react-native';

const MIN_SWIPE_DISTANCE = 40;

/** Shows one page at a time. A horizontal drag changes the page without an animation. */
export function FakePager({ pages, pageIndex, onPageChange }: PagerProps): ReactNode {
  const startXRef = useRef(0);

  function handlePointerUp({ nativeEvent }: PointerEvent): void {
    const distance = startXRef.current - nativeEvent.pageX;
    const nextIndex = pageIndex + Math.sign(distance);
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE && pages[nextIndex]) {
      onPageChange(nextIndex);
    }
  }

  return (
    <View
      onPointerDown={({ nativeEvent }) => {
        startXRef.current = nativeEvent.pageX;
      }}
      onPointerUp={handlePointerUp}
      style={styles.pager}
    >
      {pages[pageIndex]}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
