import { spacing, StateCard, useTheme } from '@chalkline/ui';
import * as SplashScreen from 'expo-splash-screen';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Replaces a crashed tree with a screen that mounts it again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    SplashScreen.hide();
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRestart }: { onRestart(): void }): ReactNode {
  return (
    <View style={[styles.screen, { backgroundColor: useTheme().palette.background }]}>
      <StateCard
        icon={WarningIcon}
        hue="error"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        action={{ label: 'Restart Chalkline', onPress: onRestart }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
