import { spacing, Stack, Text } from '@chalkline/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScrollContent } from '../../components/ScrollContent';

interface SignInLayoutProps extends PropsWithChildren {
  hero: ReactNode;
  title: string;
  message: string;
  /** False if `hero` already shows the app's name. */
  showsAppName?: boolean;
}

/** The frame of the steps that lead up to Home. */
export function SignInLayout({
  hero,
  title,
  message,
  showsAppName = true,
  children,
}: SignInLayoutProps): ReactNode {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <Stack gap="lg" style={styles.content}>
          {hero}
          <Stack gap="none">
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text hue="neutral">{message}</Text>
          </Stack>
          {children}
        </Stack>
        {showsAppName && (
          <Text variant="rowTitle" hue="primary" align="center">
            Chalkline
          </Text>
        )}
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingTop: spacing.lg },
});
