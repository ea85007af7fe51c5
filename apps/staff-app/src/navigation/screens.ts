import { accountScreens } from '../features/account/screens';
import { adminConsoleScreens } from '../features/admin-console/screens';
import { assignmentScreens } from '../features/assignments/screens';
import { attachmentScreens } from '../features/attachments/screens';
import { attendanceScreens } from '../features/attendance/screens';
import { behaviourScreens } from '../features/behaviour/screens';
import { busRouteScreens } from '../features/bus-routes/screens';
import { chatScreens } from '../features/chat/screens';
import { classScreens } from '../features/classes/screens';
import { dutyScreens } from '../features/duties/screens';
import { examScreens } from '../features/exams/screens';
import { homeScreens } from '../features/home/screens';
import { learningScreens } from '../features/learning/screens';
import { lessonScreens } from '../features/lessons/screens';
import { markScreens } from '../features/marks/screens';
import { moreScreens } from '../features/more/screens';
import { noticeScreens } from '../features/notices/screens';
import { onlineClassScreens } from '../features/online-classes/screens';
import { reminderScreens } from '../features/reminders/screens';
import { safetyAlertScreens } from '../features/safety-alerts/screens';
import { spreadsheetScreens } from '../features/spreadsheets/screens';
import { studentProfileScreens } from '../features/student-profile/screens';
import { studentScreens } from '../features/students/screens';
import { subjectScreens } from '../features/subjects/screens';
import { subscriptionScreens } from '../features/subscription/screens';
import { timetableScreens } from '../features/timetable/screens';
import { tourScreens } from '../features/tour/screens';
import { tripScreens } from '../features/trips/screens';
import { unsentChangeScreens } from '../features/unsent-changes/screens';
import { userScreens } from '../features/users/screens';
import type { ScreenDefinition } from './screen-definition';

/** Every signed-in screen. More lists its rows in this order. */
export const SCREENS: readonly ScreenDefinition[] = [
  ...homeScreens,
  ...tripScreens,
  ...adminConsoleScreens,
  ...timetableScreens,
  ...classScreens,
  ...studentScreens,
  ...studentProfileScreens,
  ...subjectScreens,
  ...userScreens,
  ...busRouteScreens,
  ...attachmentScreens,
  ...chatScreens,
  ...reminderScreens,
  ...noticeScreens,
  ...attendanceScreens,
  ...dutyScreens,
  ...safetyAlertScreens,
  ...learningScreens,
  ...subscriptionScreens,
  ...markScreens,
  ...behaviourScreens,
  ...lessonScreens,
  ...spreadsheetScreens,
  ...tourScreens,
  ...assignmentScreens,
  ...examScreens,
  ...onlineClassScreens,
  ...unsentChangeScreens,
  ...accountScreens,
  ...moreScreens,
];
