import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../pager';

export function NativePager({ pages, pageIndex, onPageChange }: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  useEffect(() => {
    pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
      style={styles.pager}
    >
      {pages.map((page, index) => (
        <View key={index} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
