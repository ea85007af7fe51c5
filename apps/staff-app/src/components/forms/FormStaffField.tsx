import type { Role } from '@chalkline/api-client';
import { useStaff } from '@chalkline/api-client/users';
import type { FieldProps } from '@chalkline/ui';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatRoles } from '../../formatting/roles';
import type { FormFieldProps } from './form-field-props';
import { FormQuerySelectField } from './FormQuerySelectField';

/** The roles that a teacher field accepts. */
export const TEACHING_ROLES: readonly Role[] = ['teacher', 'admin'];

interface StaffFieldProps extends FieldProps {
  /** Offers the users who have at least one of these roles. */
  roles: readonly Role[];
  /** Makes the field optional; see `FormQuerySelectField`. */
  noneLabel?: string;
}

/** A form field whose value is the id of an active user. */
export function FormStaffField<Values extends FieldValues>({
  roles,
  ...fieldProps
}: FormFieldProps<Values, string> & StaffFieldProps): ReactNode {
  return (
    <FormQuerySelectField
      {...fieldProps}
      query={useStaff()}
      getOptions={(staff) =>
        staff
          .filter((user) => user.roles.some((role) => roles.includes(role)))
          .map((user) => ({
            value: user.id,
            label: user.displayName,
            detail: formatRoles(user.roles),
          }))
      }
    />
  );
}
