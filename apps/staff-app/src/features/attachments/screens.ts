import type { ScreenDefinition } from '../../navigation/screen-definition';
import { ImageEditorScreen } from './ImageEditorScreen';

declare global {
  interface ScreenParams {
    /** `useAttachmentPicker` opens it. */
    ImageEditor: undefined;
  }
}

export const attachmentScreens: ScreenDefinition[] = [
  { name: 'ImageEditor', component: ImageEditorScreen },
];
