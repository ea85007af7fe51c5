import type { SignalStatus } from '@chalkline/api-client/trips';
import { brandColors, radius, Row, spacing, Text, useTheme } from '@chalkline/ui';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIGNAL_STYLES } from './signal-styles';

const LIVE_COLORS = { fill: brandColors.accent, onFill: brandColors.onAccent };

/** A bus on the map. Unless it is live, it has the icon and colour of its status. */
export function BusMarker({ status, label }: { status: SignalStatus; label?: string }): ReactNode {
  const { palette, hues } = useTheme();
  const { fill, onFill } = status === 'live' ? LIVE_COLORS : hues[SIGNAL_STYLES[status].hue];
  const MarkerIcon = status === 'live' ? BusIcon : SIGNAL_STYLES[status].icon;
  return (
    <Row gap="xs" style={[styles.marker, { backgroundColor: fill, borderColor: palette.surface }]}>
      <MarkerIcon size={16} color={onFill} weight="fill" />
      {label ? (
        <Text
          variant="label"
          color={onFill}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}
        >
          {label}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { padding: 7, borderWidth: 2, borderRadius: radius.full },
  label: { maxWidth: 90, marginRight: spacing.xs },
});
