import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Portal } from 'react-native-paper';

import { Stack } from './Stack';

/** Registers an open sheet and returns the function that unregisters it. */
export const SheetHostContext = createContext<(() => () => void) | null>(null);

/**
 * Draws sheets above `children`, which it hides from screen readers meanwhile. A sheet's content
 * sees only the contexts that are provided above this component.
 */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerSheet}>
      <Portal.Host>
        <Stack gap="none" isFlexible collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
        </Stack>
      </Portal.Host>
    </SheetHostContext>
  );
}
