import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { AssignmentEditorScreen } from './AssignmentEditorScreen';
import { AssignmentScreen } from './AssignmentScreen';
import { AssignmentsScreen } from './AssignmentsScreen';
import { SubmissionScreen } from './SubmissionScreen';

declare global {
  interface ScreenParams {
    Assignments: { classId: string } | undefined;
    Assignment: { id: string };
    AssignmentEditor: { id?: string; classId?: string };
    Submission: { assignmentId: string; studentId: string };
  }
}

const roles = ['teacher', 'admin'] as const;

export const assignmentScreens: ScreenDefinition[] = [
  {
    name: 'Assignments',
    component: AssignmentsScreen,
    roles,
    deepLink: 'assignments',
    entry: {
      title: 'Assignments',
      description: 'Homework, and who has handed it in',
      icon: NotePencilIcon,
      hue: 'warning',
      section: 'School',
    },
  },
  { name: 'Assignment', component: AssignmentScreen, roles, deepLink: 'assignment' },
  { name: 'AssignmentEditor', component: AssignmentEditorScreen, roles },
  { name: 'Submission', component: SubmissionScreen, roles },
];
