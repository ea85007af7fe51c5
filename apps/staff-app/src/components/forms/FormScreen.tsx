import { useIsOffline, type WriteResult } from '@chalkline/api-client';
import { Button, Stack, Text, type Hue } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Screen, type ScreenProps } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { useResultToast } from '../use-write-action';
import { createSubmitHandler } from './create-submit-handler';
import { FormError } from './FormError';
import { useDeferredExit } from './use-deferred-exit';
import { useDiscardGuard } from './use-discard-guard';

interface FormScreenProps<Values extends FieldValues, Response> extends Omit<
  ScreenProps,
  'footer'
> {
  form: UseFormReturn<Values>;
  submitLabel: string;
  /** Omit it if `onFinish` shows the result. */
  successMessage?: string;
  onSubmit(values: Values): Promise<WriteResult<Response>>;
  /** Leaves the screen after a submit. The default goes back. */
  onFinish?(result: WriteResult<Response>): void;
  /** Keeps the submit button enabled without a connection. */
  worksOffline?: boolean;
  hue?: Hue;
}

/** An editor: it shows errors at their fields, confirms a save and guards unsaved changes. */
export function FormScreen<Values extends FieldValues, Response>({
  form,
  submitLabel,
  successMessage,
  onSubmit,
  onFinish,
  worksOffline = false,
  hue,
  children,
  ...screenProps
}: FormScreenProps<Values, Response>): ReactNode {
  const navigation = useNavigation();
  const showResult = useResultToast();
  const isBlocked = useIsOffline() && !worksOffline;
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');
  const { isExiting, requestExit } = useDeferredExit((result: WriteResult<Response>) => {
    showResult(result, successMessage);
    if (onFinish) {
      onFinish(result);
    } else {
      navigation.goBack();
    }
  });
  const submitForm = createSubmitHandler(form, async (values) =>
    requestExit(await onSubmit(values)),
  );

  useDiscardGuard(isDirty && !isExiting);

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <FormError control={form.control} />
          {hasFieldErrors && (
            <Text variant="detail" hue="error" align="center">
              Fix the details marked in red.
            </Text>
          )}
          <Button
            label={submitLabel}
            hue={hue}
            isLoading={isSubmitting}
            isDisabled={isBlocked || isExiting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <Stack gap="lg">{children}</Stack>
      </ScrollContent>
    </Screen>
  );
}
