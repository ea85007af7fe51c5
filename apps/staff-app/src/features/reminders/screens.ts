import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { ApprovalScreen } from './ApprovalScreen';
import { ApprovalsScreen } from './ApprovalsScreen';
import { ReminderEditorScreen } from './ReminderEditorScreen';
import { ReminderScreen } from './ReminderScreen';
import { RemindersScreen } from './RemindersScreen';

declare global {
  interface ScreenParams {
    Reminders: undefined;
    Reminder: { id: string };
    ReminderEditor: { id: string } | undefined;
    Approvals: undefined;
    Approval: { id: string };
  }
}

export const reminderScreens: ScreenDefinition[] = [
  {
    name: 'Reminders',
    component: RemindersScreen,
    deepLink: 'reminders',
    entry: {
      title: 'Reminders',
      description: 'What you need to do, and when',
      icon: AlarmIcon,
      hue: 'warning',
      section: 'You',
    },
  },
  { name: 'Reminder', component: ReminderScreen, deepLink: 'reminder' },
  { name: 'ReminderEditor', component: ReminderEditorScreen },
  {
    name: 'Approvals',
    component: ApprovalsScreen,
    roles: ['admin'],
    deepLink: 'approvals',
    entry: {
      title: 'Approvals',
      description: 'Requests from your staff',
      icon: SealCheckIcon,
      hue: 'people',
      section: 'School',
    },
  },
  { name: 'Approval', component: ApprovalScreen, roles: ['admin'], deepLink: 'approval' },
];
