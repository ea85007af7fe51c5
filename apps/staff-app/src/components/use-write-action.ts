import { getErrorBody, useIsOffline, type WriteResult } from '@chalkline/api-client';
import { useToast } from '@chalkline/ui';
import { useMutation } from '@tanstack/react-query';

interface WriteActionOptions {
  submitWrite(): Promise<WriteResult>;
  successMessage: string;
  /** Runs once the write is saved or waiting to send, if the caller is still mounted. */
  onFinish?(): void;
}

interface WriteAction {
  runAction(options: WriteActionOptions): void;
  /** Spread onto the `Button` that runs the action. */
  buttonProps: { isLoading: boolean; isDisabled: boolean };
}

export function getResultMessage({ status }: WriteResult, successMessage: string): string {
  return status === 'saved' ? successMessage : 'Waiting to send';
}

/** Runs an online write that has no form, such as Delete, and reports its outcome in a toast. */
export function useWriteAction(): WriteAction {
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ submitWrite }: WriteActionOptions) => submitWrite(),
    onSuccess: (result, { successMessage }) => showToast(getResultMessage(result, successMessage)),
    onError: (error) => showToast(getErrorBody(error).message),
  });
  return {
    runAction: (options) => mutate(options, { onSuccess: () => options.onFinish?.() }),
    buttonProps: { isLoading: isPending, isDisabled: useIsOffline() },
  };
}
