import { getErrorBody, useIsOffline, type WriteResult } from '@chalkline/api-client';
import { useToast } from '@chalkline/ui';
import { useMutation } from '@tanstack/react-query';

/** Shown if a write cannot even be queued. */
export const STORAGE_FAILURE_MESSAGE =
  'Couldn’t save that on this phone. Free up some space and try again.';

interface WriteActionOptions<Response> {
  submitWrite(): Promise<WriteResult<Response>>;
  /** Omit it if the screen itself shows the result. */
  successMessage?: string;
  /** Runs once the write is saved or waiting to send, if the caller is still mounted. */
  onFinish?(result: WriteResult<Response>): void;
}

interface WriteAction<Response> {
  runAction(options: WriteActionOptions<Response>): void;
  /** Spread onto the `Button` that runs the action. */
  buttonProps: { isLoading: boolean; isDisabled: boolean };
}

export function getResultMessage({ status }: WriteResult, successMessage: string): string {
  return status === 'saved' ? successMessage : 'Waiting to send';
}

/** Runs an online write that has no form, such as Delete, and reports its outcome in a toast. */
export function useWriteAction<Response = unknown>(): WriteAction<Response> {
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ submitWrite }: WriteActionOptions<Response>) => submitWrite(),
    onSuccess: (result, { successMessage = '' }) => {
      const message = getResultMessage(result, successMessage);
      if (message) {
        showToast(message);
      }
    },
    onError: (error) => showToast(getErrorBody(error).message),
  });
  return {
    runAction: (options) => mutate(options, { onSuccess: (result) => options.onFinish?.(result) }),
    buttonProps: { isLoading: isPending, isDisabled: useIsOffline() },
  };
}
