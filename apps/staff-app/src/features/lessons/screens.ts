import type { ScreenDefinition } from '../../navigation/screen-definition';
import { LessonEditorScreen } from './LessonEditorScreen';
import { LessonPlanScreen } from './LessonPlanScreen';
import { LessonScreen } from './LessonScreen';
import type { PlanDay } from './plan-days';
import { PlanCellEditorScreen } from './PlanCellEditorScreen';

declare global {
  interface ScreenParams {
    LessonPlan: { classId: string };
    Lesson: { id: string };
    LessonEditor: { classId: string; date: string; id?: string };
    PlanCellEditor: PlanDay & { classId: string; weekStart: string; subject: string };
  }
}

export const lessonScreens: ScreenDefinition[] = [
  { name: 'LessonPlan', component: LessonPlanScreen, roles: ['teacher', 'admin'] },
  { name: 'Lesson', component: LessonScreen, roles: ['teacher', 'admin'], deepLink: 'lesson' },
  { name: 'LessonEditor', component: LessonEditorScreen, roles: ['teacher', 'admin'] },
  { name: 'PlanCellEditor', component: PlanCellEditorScreen, roles: ['teacher', 'admin'] },
];
