import { assignmentsDomain } from './assignments/assignments.domain';
import { attendanceDomain } from './attendance/attendance.domain';
import { behaviourDomain } from './behaviour/behaviour.domain';
import { busRoutesDomain } from './bus-routes/bus-routes.domain';
import { chatDomain } from './chat/chat.domain';
import { classesDomain } from './classes/classes.domain';
import type { Domain } from './domain';
import { dutiesDomain } from './duties/duties.domain';
import { examsDomain } from './exams/exams.domain';
import { integrationDomain } from './integration/integration.domain';
import { learningDomain } from './learning/learning.domain';
import { lessonsDomain } from './lessons/lessons.domain';
import { marksDomain } from './marks/marks.domain';
import { noticesDomain } from './notices/notices.domain';
import { onlineClassesDomain } from './online-classes/online-classes.domain';
import { remindersDomain } from './reminders/reminders.domain';
import { safetyAlertsDomain } from './safety-alerts/safety-alerts.domain';
import { schoolsDomain } from './schools/schools.domain';
import { studentsDomain } from './students/students.domain';
import { subjectsDomain } from './subjects/subjects.domain';
import { timetableDomain } from './timetable/timetable.domain';
import { tourDomain } from './tour/tour.domain';
import { tripsDomain } from './trips/trips.domain';
import { usersDomain } from './users/users.domain';

export const DOMAINS: readonly Domain[] = [
  onlineClassesDomain,
  examsDomain,
  assignmentsDomain,
  tourDomain,
  lessonsDomain,
  behaviourDomain,
  marksDomain,
  learningDomain,
  safetyAlertsDomain,
  dutiesDomain,
  attendanceDomain,
  busRoutesDomain,
  chatDomain,
  classesDomain,
  integrationDomain,
  noticesDomain,
  remindersDomain,
  schoolsDomain,
  studentsDomain,
  subjectsDomain,
  timetableDomain,
  tripsDomain,
  usersDomain,
];
