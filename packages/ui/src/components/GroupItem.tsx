import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../theme/spacing';
import { useTheme } from '../theme/theme';

interface GroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a card. Consecutive items of a virtualised list form the whole card. */
export function GroupItem({ isFirst, isLast, children }: GroupItemProps): ReactNode {
  const { palette } = useTheme();
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <View style={[styles.item, colors, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
