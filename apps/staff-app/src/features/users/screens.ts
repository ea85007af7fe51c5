import type { ScreenDefinition } from '../../navigation/screen-definition';
import { UserEditorScreen } from './UserEditorScreen';
import { UsersScreen } from './UsersScreen';

declare global {
  interface ScreenParams {
    Users: undefined;
    UserEditor: { id: string } | undefined;
  }
}

export const userScreens: ScreenDefinition[] = [
  { name: 'Users', component: UsersScreen, roles: ['admin'] },
  { name: 'UserEditor', component: UserEditorScreen, roles: ['admin'] },
];
