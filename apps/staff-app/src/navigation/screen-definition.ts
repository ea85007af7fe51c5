import type { Role } from '@chalkline/api-client';
import type { Hue, Icon } from '@chalkline/ui';
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

declare global {
  /** Route names and their params. Each feature adds its own in its `screens.ts`. */
  interface ScreenParams {
    Tabs: { screen: keyof ScreenParams } | undefined;
  }

  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}

export type ScreenName = keyof ScreenParams;

export interface ScreenDefinition {
  name: ScreenName;
  component: ComponentType;
  /** The roles that may open the screen. Omit it to allow all staff. */
  roles?: readonly Role[];
  /** `app://<deepLink>/<id>` opens the screen, with `<id>` as its route param `id`. */
  deepLink?: string;
  /** Makes the screen a tab (see `getTabNames`) or else a row in More. */
  entry?: ScreenEntry;
}

export interface ScreenEntry {
  title: string;
  /** Defaults to `title`. */
  tabLabel?: string;
  description: string;
  icon: Icon;
  hue: Hue;
  section: 'School' | 'You';
  /** A hook that returns the number in the tab's badge. */
  useUnreadCount?(): number;
}

/** Returns the params of the screen that is being rendered, which must be `Name`. */
export function useScreenParams<Name extends ScreenName>(): ScreenParams[Name] {
  return useRoute<RouteProp<Record<string, object>> & { params: ScreenParams[Name] }>().params;
}
