import type { ScreenDefinition } from '../../navigation/screen-definition';
import { AssessmentEditorScreen } from './AssessmentEditorScreen';
import { MarkReviewScreen } from './MarkReviewScreen';
import { MarksScreen } from './MarksScreen';

declare global {
  interface ScreenParams {
    Marks: { classId: string; subject?: string };
    MarkReview: { classId: string };
    AssessmentEditor: { classId: string; subject: string; id?: string };
  }
}

export const markScreens: ScreenDefinition[] = [
  { name: 'Marks', component: MarksScreen, roles: ['teacher', 'admin'] },
  { name: 'MarkReview', component: MarkReviewScreen, roles: ['teacher', 'admin'] },
  { name: 'AssessmentEditor', component: AssessmentEditorScreen, roles: ['teacher', 'admin'] },
];
