import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  /** Usually an `IconBlob` or an `Avatar`. */
  leading?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Shown below `detail`, such as a status. */
  children?: ReactNode;
}

/** A row of a `ListGroup` or a `GroupItem`. */
export function ListRow({
  title,
  detail,
  leading,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const { palette } = useTheme();
  const chevron = onPress && <CaretRightIcon size={16} color={palette.text} weight="bold" />;
  const content = (
    <>
      {leading}
      <Stack gap="none" isFlexible>
        <Text variant="rowTitle">{title}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children ? <View style={styles.children}>{children}</View> : null}
      </Stack>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  children: { marginTop: spacing.sm },
});
