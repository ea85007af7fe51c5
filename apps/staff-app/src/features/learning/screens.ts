import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';

import { requirePlus } from '../../components/PlusGate';
import type { ScreenDefinition } from '../../navigation/screen-definition';
import { AwardCertificateScreen } from './awards/AwardCertificateScreen';
import { CertificateScreen } from './awards/CertificateScreen';
import { CourseCompleteScreen } from './CourseCompleteScreen';
import { CourseLessonScreen } from './CourseLessonScreen';
import { CourseQuizScreen } from './CourseQuizScreen';
import { CourseScreen } from './CourseScreen';
import { LearningScreen } from './LearningScreen';
import { CourseEditorScreen } from './management/CourseEditorScreen';
import { ManagedCoursesScreen } from './management/ManagedCoursesScreen';
import { StaffProgressScreen } from './management/StaffProgressScreen';

declare global {
  interface ScreenParams {
    /** `id` names the tab to open: `certificates` or `badges`. */
    Learning: { id?: string } | undefined;
    Course: { id: string };
    CourseLesson: { id: string; lessonId: string };
    CourseQuiz: { id: string };
    CourseComplete: { id: string };
    Certificate: { id: string };
    ManagedCourses: undefined;
    CourseEditor: { id?: string };
    StaffProgress: { id: string };
    AwardCertificate: undefined;
  }
}

export const learningScreens: ScreenDefinition[] = [
  {
    name: 'Learning',
    component: LearningScreen,
    deepLink: 'learning',
    entry: {
      title: 'Learning',
      description: 'Courses, certificates and badges',
      icon: GraduationCapIcon,
      hue: 'teaching',
      section: 'You',
    },
  },
  { name: 'Course', component: CourseScreen, deepLink: 'course' },
  { name: 'CourseLesson', component: CourseLessonScreen },
  { name: 'CourseQuiz', component: CourseQuizScreen },
  { name: 'CourseComplete', component: CourseCompleteScreen },
  { name: 'Certificate', component: requirePlus(CertificateScreen, 'Certificates') },
  { name: 'ManagedCourses', component: ManagedCoursesScreen, roles: ['admin'] },
  { name: 'CourseEditor', component: CourseEditorScreen, roles: ['admin'] },
  { name: 'StaffProgress', component: StaffProgressScreen, roles: ['admin'] },
  {
    name: 'AwardCertificate',
    component: requirePlus(AwardCertificateScreen, 'Certificates'),
    roles: ['admin'],
  },
];
