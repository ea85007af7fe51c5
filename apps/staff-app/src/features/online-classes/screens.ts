import type { ScreenDefinition } from '../../navigation/screen-definition';

export const onlineClassScreens: ScreenDefinition[] = [];
