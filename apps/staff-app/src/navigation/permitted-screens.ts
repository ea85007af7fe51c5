import { createContext, use } from 'react';

import type { ScreenDefinition } from './screen-definition';

export const PermittedScreensContext = createContext<readonly ScreenDefinition[]>([]);

/** Returns the screens that the signed-in user's roles allow. */
export function usePermittedScreens(): readonly ScreenDefinition[] {
  return use(PermittedScreensContext);
}
