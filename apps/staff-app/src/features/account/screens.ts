import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { AccountScreen } from './AccountScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';

declare global {
  interface ScreenParams {
    Account: undefined;
    ChangePassword: undefined;
  }
}

export const accountScreens: ScreenDefinition[] = [
  {
    name: 'Account',
    component: AccountScreen,
    entry: {
      title: 'Account',
      description: 'Password and sign-out',
      icon: UserCircleIcon,
      hue: 'primary',
      section: 'You',
    },
  },
  { name: 'ChangePassword', component: ChangePasswordScreen },
];
