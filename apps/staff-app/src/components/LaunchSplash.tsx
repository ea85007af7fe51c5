import { useAuthStore } from '@chalkline/api-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { SchoolSplash } from './SchoolSplash';

const DURATION_MS = 600;

/** If the app launches signed in, covers it with the school's splash while Home first loads. */
export function LaunchSplash(): ReactNode {
  const [school, setSchool] = useState(() => useAuthStore.getState().account?.school);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSchool(undefined), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    school && (
      <Animated.View aria-hidden exiting={FadeOut} style={StyleSheet.absoluteFill}>
        <StatusBar style="light" />
        <SchoolSplash branding={school} isFullScreen />
      </Animated.View>
    )
  );
}
