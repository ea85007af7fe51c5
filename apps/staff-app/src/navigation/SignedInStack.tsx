import { useAccount } from '@chalkline/api-client';
import { ScreenVisibilityContext } from '@chalkline/ui';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { PermittedScreensContext } from './permitted-screens';
import { RoleTabs } from './RoleTabs';
import { SCREENS } from './screens';
import { SessionEffects } from './SessionEffects';

const Stack = createNativeStackNavigator();

/**
 * The tabs, with every permitted screen above them. A screen that is also a tab opens as the tab
 * from another tab, and is pushed from anywhere else.
 */
export function SignedInStack(): ReactNode {
  const userRoles = useAccount().user.roles;
  const screens = useMemo(
    () => SCREENS.filter(({ roles }) => roles?.some((role) => userRoles.includes(role)) ?? true),
    [userRoles],
  );

  return (
    <PermittedScreensContext value={screens}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <VisibilityProvider>{children}</VisibilityProvider>}
      >
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <SessionEffects />
    </PermittedScreensContext>
  );
}

function VisibilityProvider({ children }: PropsWithChildren): ReactNode {
  return <ScreenVisibilityContext value={useIsFocused()}>{children}</ScreenVisibilityContext>;
}
