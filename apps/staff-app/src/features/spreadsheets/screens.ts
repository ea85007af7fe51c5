import type { ImportKind, LocalFile } from '@chalkline/api-client';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { ExportScreen } from './ExportScreen';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { ImportScreen } from './ImportScreen';

declare global {
  interface ScreenParams {
    Import: undefined;
    ImportPreview: { kind: ImportKind; file: LocalFile };
    Export: undefined;
  }
}

export const spreadsheetScreens: ScreenDefinition[] = [
  { name: 'Import', component: ImportScreen, roles: ['admin'] },
  { name: 'ImportPreview', component: ImportPreviewScreen, roles: ['admin'] },
  {
    name: 'Export',
    component: ExportScreen,
    roles: ['teacher', 'officer', 'admin'],
    entry: {
      title: 'Export',
      description: 'Share records as a spreadsheet',
      icon: ExportIcon,
      hue: 'success',
      section: 'School',
    },
  },
];
