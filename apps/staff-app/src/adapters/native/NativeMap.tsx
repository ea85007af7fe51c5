import { useTheme } from '@chalkline/ui';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapAdapter, MapProps } from '../map';

const hasGoogleMapsKey = Boolean(
  Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_IOS_MAPS_KEY
    : process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY,
);
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const nativeMap: MapAdapter = {
  // Without a key, iOS falls back to Apple Maps, whereas Android would crash.
  isAvailable: hasGoogleMapsKey || Platform.OS === 'ios',
  MapView: NativeMap,
};

function NativeMap({ region, markers, isInteractive, onPressCoordinate }: MapProps): ReactNode {
  const isDark = useTheme().dark;
  const mapRef = useRef<MapView>(null);
  const { lat, lng, latSpan, lngSpan } = region;
  const nativeRegion = useMemo(
    () => ({ latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan }),
    [lat, lng, latSpan, lngSpan],
  );

  useEffect(() => {
    mapRef.current?.animateToRegion(nativeRegion);
  }, [nativeRegion]);

  return (
    <MapView
      ref={mapRef}
      provider={hasGoogleMapsKey ? PROVIDER_GOOGLE : undefined}
      initialRegion={nativeRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressCoordinate?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      style={StyleSheet.absoluteFill}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          title={marker.title}
          anchor={CENTER_ANCHOR}
          onPress={() => marker.onPress?.()}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
