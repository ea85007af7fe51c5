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

/** Returns a function that shows `successMessage`, if any, or says that the write is queued. */
export function useResultToast(): (result: WriteResult, successMessage?: string) => void {
  const showToast = useToast();
  return ({ status }, successMessage) => {
    const message = status === 'saved' ? successMessage : 'Waiting to send';
    if (message) {
      showToast(message);
    }
  };
}

/** Runs an online write that has no form, such as Delete, and reports its outcome in a toast. */
export function useWriteAction<Response = unknown>(): WriteAction<Response> {
  const showToast = useToast();
  const showResult = useResultToast();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ submitWrite }: WriteActionOptions<Response>) => submitWrite(),
    onSuccess: (result, { successMessage }) => showResult(result, successMessage),
    onError: (error) => showToast(getErrorBody(error).message),
  });
  return {
    runAction: (options) => mutate(options, { onSuccess: (result) => options.onFinish?.(result) }),
    buttonProps: { isLoading: isPending, isDisabled: useIsOffline() },
  };
}
