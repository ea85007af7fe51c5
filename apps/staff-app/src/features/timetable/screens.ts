import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import type { SlotValues } from './slot-values';
import { SlotEditorScreen } from './SlotEditorScreen';
import { TimetableEditorScreen } from './TimetableEditorScreen';
import { TimetableScreen } from './TimetableScreen';

declare global {
  interface ScreenParams {
    Timetable: { classId: string } | undefined;
    TimetableEditor: { classId?: string } | undefined;
    SlotEditor: { id: string } | { initialValues: SlotValues };
  }
}

export const timetableScreens: ScreenDefinition[] = [
  {
    name: 'Timetable',
    component: TimetableScreen,
    roles: ['teacher', 'officer', 'admin'],
    entry: {
      title: 'Timetable',
      description: 'The week’s lessons',
      icon: CalendarDotsIcon,
      hue: 'primary',
      section: 'School',
    },
  },
  { name: 'TimetableEditor', component: TimetableEditorScreen, roles: ['admin'] },
  { name: 'SlotEditor', component: SlotEditorScreen, roles: ['admin'] },
];
