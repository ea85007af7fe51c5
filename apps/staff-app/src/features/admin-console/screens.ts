import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { AdminConsoleScreen } from './AdminConsoleScreen';
import { BrandingScreen } from './BrandingScreen';
import { ParentAppScreen } from './ParentAppScreen';
import { SchoolSettingsScreen } from './SchoolSettingsScreen';

declare global {
  interface ScreenParams {
    AdminConsole: undefined;
    SchoolSettings: undefined;
    Branding: undefined;
    ParentApp: undefined;
  }
}

export const adminConsoleScreens: ScreenDefinition[] = [
  {
    name: 'AdminConsole',
    component: AdminConsoleScreen,
    roles: ['admin'],
    entry: {
      title: 'Admin Console',
      tabLabel: 'Admin',
      description: 'Staff, classes, routes and settings',
      icon: SlidersHorizontalIcon,
      hue: 'primary',
      section: 'School',
    },
  },
  { name: 'Branding', component: BrandingScreen, roles: ['admin'] },
  { name: 'ParentApp', component: ParentAppScreen, roles: ['admin'] },
  { name: 'SchoolSettings', component: SchoolSettingsScreen, roles: ['admin'] },
];
