import { Banner } from '@chalkline/ui';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

/** Shows a form's error that belongs to no single field. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner hue="error" icon={WarningCircleIcon} message={message} /> : null;
}
