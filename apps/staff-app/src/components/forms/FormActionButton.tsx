import type { WriteResult } from '@chalkline/api-client';
import { Button, useConfirmation, type Hue, type Icon } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWriteAction } from '../use-write-action';
import { useDeferredExit } from './use-deferred-exit';

interface FormActionButtonProps {
  /** Omit it on a record's own screen. */
  form?: { reset(): void };
  /** Labels this button and the one that confirms it. */
  label: string;
  icon: Icon;
  hue: Hue;
  confirmation: { title: string; message: string };
  successMessage: string;
  submitWrite(): Promise<WriteResult>;
  /** Leaves the editor. The default goes back. */
  onFinish?(): void;
  /** Keeps the button enabled without a connection. */
  worksOffline?: boolean;
}

/** An editor's alternative to Save, such as Delete: it asks first, then closes the editor. */
export function FormActionButton({
  form,
  label,
  icon,
  hue,
  confirmation,
  successMessage,
  submitWrite,
  onFinish,
  worksOffline = false,
}: FormActionButtonProps): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { runAction, buttonProps } = useWriteAction();
  const { requestExit } = useDeferredExit<WriteResult>(onFinish ?? (() => navigation.goBack()));

  function closeEditor(result: WriteResult): void {
    // Without unsaved changes, the discard guard lets the editor close.
    form?.reset();
    requestExit(result);
  }

  return (
    <Button
      isLoading={buttonProps.isLoading}
      isDisabled={buttonProps.isDisabled && !worksOffline}
      label={label}
      icon={icon}
      hue={hue}
      variant="tonal"
      onPress={() =>
        requestConfirmation({
          ...confirmation,
          icon,
          hue,
          confirmLabel: label,
          onConfirm: () => runAction({ submitWrite, successMessage, onFinish: closeEditor }),
        })
      }
    />
  );
}
