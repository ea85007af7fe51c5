import { BellIcon } from 'phosphor-react-native/src/icons/Bell';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { NoticesScreen } from './NoticesScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

declare global {
  interface ScreenParams {
    Notices: undefined;
    NotificationSettings: undefined;
  }
}

export const noticeScreens: ScreenDefinition[] = [
  { name: 'Notices', component: NoticesScreen, deepLink: 'notices' },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    entry: {
      title: 'Notification Settings',
      description: 'Alerts and quiet hours',
      icon: BellIcon,
      hue: 'chat',
      section: 'You',
    },
  },
];
