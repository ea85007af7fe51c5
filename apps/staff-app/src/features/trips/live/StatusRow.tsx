import { Row, spacing, Stack, Text } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface StatusRowProps {
  leading: ReactNode;
  title: string;
  /** A `Pill`. */
  status: ReactNode;
  detail: string;
  warning?: string | false;
}

/** A row whose status shares the title's line, which leaves `detail` the full width. */
export function StatusRow({ leading, title, status, detail, warning }: StatusRowProps): ReactNode {
  return (
    <Row style={styles.row}>
      {leading}
      <Stack gap="none" isFlexible>
        <Row gap="xs" wraps style={styles.titleLine}>
          <Text variant="rowTitle">{title}</Text>
          {status}
        </Row>
        <Text variant="detail">{detail}</Text>
        {warning ? (
          <Text variant="detail" hue="warning">
            {warning}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleLine: { justifyContent: 'space-between' },
});
