import { AccountContext, useAuthStore, useLifecycleStore } from '@chalkline/api-client';
import { markTourSeen } from '@chalkline/api-client/tour';
import { ConfirmationProvider, Stack, useTheme } from '@chalkline/ui';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, type ReactNode } from 'react';

import { LaunchSplash } from '../components/LaunchSplash';
import { SchoolCodeScreen } from '../features/account/SchoolCodeScreen';
import { SignInScreen } from '../features/account/SignInScreen';
import { TemporaryPasswordScreen } from '../features/account/TemporaryPasswordScreen';
import { Tour } from '../features/tour/Tour';
import { useSignedOutCleanup } from '../features/notices/use-notifications';
import { useSharingStop } from '../features/trips/location/LocationSharing';
import { useIncomingLinks } from './deep-links';
import { navigationRef } from './navigation-ref';
import { SignedInStack } from './SignedInStack';

interface RootNavigatorProps {
  signInFooter: ReactNode;
}

/** Shows the sign-in steps, or the signed-in screens, according to the auth state. */
export function RootNavigator({ signInFooter }: RootNavigatorProps): ReactNode {
  const account = useAuthStore((state) => state.account);
  const theme = useNavigationTheme();
  useEffect(() => SplashScreen.hide(), []);
  useIncomingLinks();
  useSignedOutCleanup(account === null);
  useSharingStop(account === null);

  return (
    <AccountContext value={account}>
      {/* The key discards one user's navigation state and open sheets before the next user's. */}
      <NavigationContainer
        key={account?.user.id}
        ref={navigationRef}
        theme={theme}
        documentTitle={{ enabled: false }}
      >
        <ConfirmationProvider>
          <Stack isFlexible style={{ backgroundColor: theme.colors.background }}>
            <CurrentStep signInFooter={signInFooter} />
          </Stack>
        </ConfirmationProvider>
      </NavigationContainer>
      <LaunchSplash />
    </AccountContext>
  );
}

function CurrentStep({ signInFooter }: RootNavigatorProps): ReactNode {
  const account = useAuthStore((state) => state.account);
  const school = useAuthStore((state) => state.rememberedSchool);
  const sessionUserId = useLifecycleStore((state) => state.session?.userId);

  if (account?.user.mustChangePassword) {
    return <TemporaryPasswordScreen />;
  }
  if (account && account.user.id !== sessionUserId) {
    return null;
  }
  if (account) {
    return account.user.tourSeen ? (
      <SignedInStack />
    ) : (
      <Tour onFinish={() => void markTourSeen(account)} />
    );
  }
  return school ? (
    <SignInScreen school={school} footer={signInFooter} />
  ) : (
    <SchoolCodeScreen footer={signInFooter} />
  );
}

function useNavigationTheme(): Theme {
  const { dark, palette, hues } = useTheme();
  return useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: hues.primary.color,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
        notification: hues.error.fill,
      },
    }),
    [dark, palette, hues],
  );
}
