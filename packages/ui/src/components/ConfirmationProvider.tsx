import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from './Button';
import { Sheet, type SheetHeading } from './Sheet';
import { SheetHost } from './SheetHost';

interface Confirmation extends SheetHeading {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
}

type RequestConfirmation = (confirmation: Confirmation | null) => void;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks the user before an action. Null cancels the open question. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) {
    throw new Error('useConfirmation was called outside ConfirmationProvider.');
  }
  return requestConfirmation;
}

/** Provides `useConfirmation` and the `SheetHost` in which it and all other sheets open. */
export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  return (
    <ConfirmationContext value={setConfirmation}>
      <SheetHost>
        {children}
        {confirmation && (
          <ConfirmationSheet {...confirmation} onClose={() => setConfirmation(null)} />
        )}
      </SheetHost>
    </ConfirmationContext>
  );
}

function ConfirmationSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  ...heading
}: Confirmation & { onClose(): void }): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      {...heading}
      onDismiss={onClose}
      footer={
        <>
          <Button label={confirmLabel} hue={heading.hue} onPress={handleConfirm} />
          <Button label={cancelLabel} variant="tonal" hue="neutral" onPress={onClose} />
        </>
      }
    />
  );
}
