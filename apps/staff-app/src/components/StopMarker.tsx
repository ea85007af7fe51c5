import { radius, Text, useTheme, type Hue } from '@chalkline/ui';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const STATE_HUES = { done: 'success', current: 'transport', upcoming: 'neutral' } satisfies Record<
  string,
  Hue
>;

export type StopMarkerState = keyof typeof STATE_HUES;

/** A stop on the map: its number, or a tick once it is done. */
export function StopMarker({
  number,
  state,
}: {
  number: number;
  state: StopMarkerState;
}): ReactNode {
  const { palette, hues } = useTheme();
  const { fill, onFill } = hues[STATE_HUES[state]];
  return (
    <View style={[styles.marker, { backgroundColor: fill, borderColor: palette.surface }]}>
      {state === 'done' ? (
        <CheckIcon size={14} color={onFill} weight="bold" />
      ) : (
        <Text variant="label" color={onFill} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
