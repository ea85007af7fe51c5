import type { Hue, Icon } from '@chalkline/ui';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';

/** A drawing of one row of a screen. */
export interface SampleRow {
  icon: Icon;
  hue: Hue;
  status: string;
}

export interface TabGuide {
  label: string;
  icon: Icon;
  headline: string;
  explanation: string;
  samples: readonly SampleRow[];
}

/** What the Tour says and draws for each tab, by route name. */
export const TAB_GUIDES: Record<string, TabGuide> = {
  Home: {
    label: 'Home',
    icon: HouseIcon,
    headline: 'Your day at a glance',
    explanation: 'What needs you comes first, then the rest of today. The bell keeps every notice.',
    samples: [
      { icon: SunHorizonIcon, hue: 'primary', status: 'Up next' },
      { icon: BellRingingIcon, hue: 'warning', status: 'Due 12:30' },
    ],
  },
  RouteToday: {
    label: 'Route',
    icon: BusIcon,
    headline: 'Every child, on and off',
    explanation: 'Start the route, then one tap for each child. It works without signal.',
    samples: [
      { icon: CheckCircleIcon, hue: 'success', status: 'Boarded' },
      { icon: BusIcon, hue: 'transport', status: 'Dropped' },
    ],
  },
  Timetable: {
    label: 'Timetable',
    icon: CalendarDotsIcon,
    headline: 'Your lessons and classes',
    explanation: 'Your week, with the time and room of every lesson.',
    samples: [{ icon: CalendarDotsIcon, hue: 'primary', status: '08:15' }],
  },
  Classes: {
    label: 'Classes',
    icon: ChalkboardTeacherIcon,
    headline: 'Your classes',
    explanation: 'Registers, marks, lesson plans and homework, class by class.',
    samples: [{ icon: StudentIcon, hue: 'teaching', status: '18 / 20' }],
  },
  Attendance: {
    label: 'Attendance',
    icon: ClipboardTextIcon,
    headline: 'Know who is in school',
    explanation: 'Take a register, even offline, and record late arrivals.',
    samples: [{ icon: CheckCircleIcon, hue: 'success', status: 'Present' }],
  },
  Duties: {
    label: 'Duties',
    icon: ShieldCheckIcon,
    headline: 'Your duties',
    explanation: 'Where to be and when. Mark each one done.',
    samples: [{ icon: ShieldCheckIcon, hue: 'people', status: 'Main gate' }],
  },
  AdminConsole: {
    label: 'Admin',
    icon: SlidersHorizontalIcon,
    headline: 'Run your school',
    explanation: 'Set up staff, students, timetables and routes, or import them.',
    samples: [{ icon: StudentIcon, hue: 'people', status: 'Imported' }],
  },
  LiveBuses: {
    label: 'Buses',
    icon: MapTrifoldIcon,
    headline: 'Every bus, live',
    explanation: 'Where each bus is and who is on board, problems first.',
    samples: [{ icon: BusIcon, hue: 'success', status: 'Live' }],
  },
  Chats: {
    label: 'Chat',
    icon: ChatsCircleIcon,
    headline: 'Reach anyone at once',
    explanation: 'Message colleagues and guardians. Hold the microphone to send your voice.',
    samples: [
      { icon: ChatsCircleIcon, hue: 'chat', status: '2 new' },
      { icon: MicrophoneIcon, hue: 'primary', status: '0:10' },
    ],
  },
  More: {
    label: 'More',
    icon: SquaresFourIcon,
    headline: 'And everything else',
    explanation: 'Reminders, courses, notification settings and your account. This tour too.',
    samples: [
      { icon: GraduationCapIcon, hue: 'teaching', status: 'Completed' },
      { icon: BellRingingIcon, hue: 'success', status: 'Approved' },
    ],
  },
};
