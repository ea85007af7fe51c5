import type { MapProps } from '@chalkline/staff-app/adapters';
import { useTheme } from '@chalkline/ui';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

const STREETS_PATH =
  'M0 95L400 150M0 215L400 185M70 0L105 300M240 0L262 300M330 0L350 300M0 30L400 45M160 120L150 300';

/** Projects the markers onto a drawing of invented streets. */
export function FakeMap({ region, markers, onPressCoordinate }: MapProps): ReactNode {
  const { palette, hues } = useTheme();
  const mapRef = useRef<View>(null);

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    mapRef.current?.measureInWindow((left, top, width, height) =>
      onPressCoordinate?.({
        lat: region.lat - ((pageY - top) / height - 0.5) * region.latSpan,
        lng: region.lng + ((pageX - left) / width - 0.5) * region.lngSpan,
      }),
    );
  }

  return (
    <View ref={mapRef} style={StyleSheet.absoluteFill}>
      <Pressable aria-label="Map" onPress={handlePress} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
          <Rect width={400} height={300} fill={hues.neutral.tint} />
          <Path d="M255 52H400V135L262 118Z" fill={hues.success.tint} />
          <Path
            d="M0 280Q190 215 400 270"
            fill="none"
            stroke={hues.transport.tint}
            strokeWidth={24}
          />
          <Path d={STREETS_PATH} fill="none" stroke={palette.surface} strokeWidth={9} />
        </Svg>
      </Pressable>
      {markers.map(({ id, title, lat, lng, content, onPress }) => (
        <View
          key={id}
          style={[
            styles.anchor,
            {
              left: `${50 + ((lng - region.lng) / region.lngSpan) * 100}%`,
              top: `${50 - ((lat - region.lat) / region.latSpan) * 100}%`,
            },
          ]}
        >
          <Pressable aria-label={`${title} on the map`} onPress={() => onPress?.()}>
            {content}
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: 0,
    height: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
