import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';

import { requirePlus } from '../../components/PlusGate';
import type { ScreenDefinition } from '../../navigation/screen-definition';
import { OnlineClassEditorScreen } from './OnlineClassEditorScreen';
import { OnlineClassesScreen } from './OnlineClassesScreen';
import { OnlineClassScreen } from './OnlineClassScreen';

declare global {
  interface ScreenParams {
    OnlineClasses: { classId: string } | undefined;
    OnlineClass: { id: string };
    OnlineClassEditor: { id?: string; classId?: string; isCopy?: boolean };
  }
}

const FEATURE_NAME = 'Online classes';
const roles = ['teacher', 'admin'] as const;

export const onlineClassScreens: ScreenDefinition[] = [
  {
    name: 'OnlineClasses',
    component: requirePlus(OnlineClassesScreen, FEATURE_NAME),
    roles,
    deepLink: 'online-classes',
    entry: {
      title: FEATURE_NAME,
      description: 'Schedule and join video lessons',
      icon: VideoCameraIcon,
      hue: 'chat',
      section: 'School',
    },
  },
  {
    name: 'OnlineClass',
    component: requirePlus(OnlineClassScreen, FEATURE_NAME),
    roles,
    deepLink: 'online-class',
  },
  {
    name: 'OnlineClassEditor',
    component: requirePlus(OnlineClassEditorScreen, FEATURE_NAME),
    roles,
  },
];
