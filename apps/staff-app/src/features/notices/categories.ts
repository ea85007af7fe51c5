import type { NoticeCategory } from '@chalkline/api-client';
import type { Hue, Icon } from '@chalkline/ui';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';

export const CATEGORY_ICONS: Record<NoticeCategory, { icon: Icon; hue: Hue }> = {
  chat: { icon: ChatsCircleIcon, hue: 'chat' },
  route: { icon: BusIcon, hue: 'transport' },
  approvals: { icon: SealCheckIcon, hue: 'people' },
  reminders: { icon: AlarmIcon, hue: 'warning' },
  academic: { icon: GraduationCapIcon, hue: 'teaching' },
};
