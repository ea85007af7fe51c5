import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBlob } from '../icons/IconBlob';
import type { Icon } from '../icons/icon-types';
import type { Hue } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface TimelineEntry {
  title: string;
  detail?: string;
  time: string;
  icon: Icon;
  hue: Hue;
}

/** A card of events joined by a line, earliest first. */
export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactNode {
  const backgroundColor = useTheme().palette.border;
  return (
    <Card gap="none">
      {entries.map(({ title, detail, time, icon, hue }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={index} accessible align="stretch">
            <Stack gap="none" align="center">
              <IconBlob icon={icon} hue={hue} size={40} />
              {!isLast && <View style={[styles.line, { backgroundColor }]} />}
            </Stack>
            <Stack gap="none" isFlexible style={!isLast && styles.spacedText}>
              <Text variant="rowTitle">{title}</Text>
              {detail ? <Text variant="detail">{detail}</Text> : null}
            </Stack>
            <Text variant="detail">{time}</Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2 },
  spacedText: { paddingBottom: spacing.xl },
});
