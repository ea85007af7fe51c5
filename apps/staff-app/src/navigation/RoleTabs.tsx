import { useAccount } from '@chalkline/api-client';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { usePermittedScreens } from './permitted-screens';
import { getTabNames } from './tab-names';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function RoleTabs(): ReactNode {
  const screens = usePermittedScreens();
  const tabScreens = getTabNames(useAccount().user.roles).flatMap((tabName) =>
    screens.filter(({ name }) => name === tabName),
  );

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabScreens.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
