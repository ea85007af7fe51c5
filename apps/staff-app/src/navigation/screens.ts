import { accountScreens } from '../features/account/screens';
import { attachmentScreens } from '../features/attachments/screens';
import { homeScreens } from '../features/home/screens';
import { moreScreens } from '../features/more/screens';
import { noticeScreens } from '../features/notices/screens';
import { reminderScreens } from '../features/reminders/screens';
import { tripScreens } from '../features/trips/screens';
import { unsentChangeScreens } from '../features/unsent-changes/screens';
import type { ScreenDefinition } from './screen-definition';

/** Every signed-in screen. More lists its rows in this order. */
export const SCREENS: readonly ScreenDefinition[] = [
  ...homeScreens,
  ...tripScreens,
  ...attachmentScreens,
  ...reminderScreens,
  ...noticeScreens,
  ...unsentChangeScreens,
  ...accountScreens,
  ...moreScreens,
];
