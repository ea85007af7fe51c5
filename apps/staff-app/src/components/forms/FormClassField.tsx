import { useClasses } from '@chalkline/api-client/classes';
import type { FieldProps } from '@chalkline/ui';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FormFieldProps } from './form-field-props';
import { FormQuerySelectField } from './FormQuerySelectField';

interface ClassFieldProps extends FieldProps {
  /** Offers only the classes that the user teaches, not all that they may read. */
  isTeachingOnly?: boolean;
}

/** A form field whose value is the id of a current class. */
export function FormClassField<Values extends FieldValues>({
  isTeachingOnly = false,
  ...fieldProps
}: FormFieldProps<Values, string> & ClassFieldProps): ReactNode {
  return (
    <FormQuerySelectField
      {...fieldProps}
      query={useClasses()}
      getOptions={(classes) =>
        classes
          .filter(({ isTeaching }) => isTeaching || !isTeachingOnly)
          .map(({ id, name, homeroomTeacherName }) => ({
            value: id,
            label: name,
            detail: homeroomTeacherName,
          }))
      }
    />
  );
}
