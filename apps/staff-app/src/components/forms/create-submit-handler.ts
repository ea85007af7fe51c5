import { getErrorBody } from '@chalkline/api-client';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

/**
 * Returns a handler that validates `form` and calls `submitValues`. A server error is shown at the
 * form field with the same name as its request field, or else by `FormError`.
 */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (values: Values) => Promise<unknown>,
): () => void {
  const { isSubmitting } = form.formState;
  const isFormField = (name: string): name is FieldPath<Values> =>
    get(form.getValues(), name) !== undefined;

  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      await submitValues(values);
    } catch (error) {
      const { message, fields } = getErrorBody(error);
      const entries = Object.entries(fields);
      for (const [name, fieldMessage] of entries) {
        form.setError(isFormField(name) ? name : 'root', { message: fieldMessage });
      }
      if (entries.length === 0) {
        form.setError('root', { message });
      }
    }
  });
  return () => {
    if (!isSubmitting) {
      void handleSubmit();
    }
  };
}
