import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';

import { requirePlus } from '../../components/PlusGate';
import type { ScreenDefinition } from '../../navigation/screen-definition';
import { ExamEditorScreen } from './editor/ExamEditorScreen';
import { ExamPreviewScreen, type ExamPreview } from './ExamPreviewScreen';
import { ExamScreen } from './ExamScreen';
import { ExamsScreen } from './ExamsScreen';
import { ExamAttemptScreen } from './results/ExamAttemptScreen';
import { ExamGradingScreen } from './results/ExamGradingScreen';
import { ExamScheduleScreen } from './schedules/ExamScheduleScreen';
import { ExamSchedulesScreen } from './schedules/ExamSchedulesScreen';
import { ExamScheduleUploadScreen } from './schedules/ExamScheduleUploadScreen';

declare global {
  interface ScreenParams {
    Exams: { classId: string } | undefined;
    Exam: { id: string };
    ExamEditor: { id?: string; classId?: string; isCopy?: boolean };
    ExamPreview: ExamPreview;
    ExamAttempt: { examId: string; studentId: string };
    /** Grades `answer`, or else every ungraded answer. */
    ExamGrading: { examId: string; answer?: { attemptId: string; questionId: string } };
    ExamSchedules: { classId?: string };
    ExamSchedule: { id: string };
    ExamScheduleUpload: { classId?: string };
  }
}

const FEATURE_NAME = 'Exams';
const roles = ['teacher', 'admin'] as const;

export const examScreens: ScreenDefinition[] = [
  {
    name: 'Exams',
    // This screen checks the plan itself, because it also leads to the free exam schedules.
    component: ExamsScreen,
    roles,
    deepLink: 'exams',
    entry: {
      title: FEATURE_NAME,
      description: 'Questions, results and schedules',
      icon: ListChecksIcon,
      hue: 'teaching',
      section: 'School',
    },
  },
  { name: 'Exam', component: requirePlus(ExamScreen, FEATURE_NAME), roles, deepLink: 'exam' },
  { name: 'ExamEditor', component: requirePlus(ExamEditorScreen, FEATURE_NAME), roles },
  { name: 'ExamPreview', component: requirePlus(ExamPreviewScreen, FEATURE_NAME), roles },
  { name: 'ExamAttempt', component: requirePlus(ExamAttemptScreen, FEATURE_NAME), roles },
  { name: 'ExamGrading', component: requirePlus(ExamGradingScreen, FEATURE_NAME), roles },
  { name: 'ExamSchedules', component: ExamSchedulesScreen, roles },
  { name: 'ExamSchedule', component: ExamScheduleScreen, roles, deepLink: 'exam-schedule' },
  { name: 'ExamScheduleUpload', component: ExamScheduleUploadScreen, roles },
];
