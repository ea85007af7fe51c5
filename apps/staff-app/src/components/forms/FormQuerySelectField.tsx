import type { QueryState } from '@chalkline/api-client';
import { Stack, type FieldProps } from '@chalkline/ui';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { RetryBanner } from '../RetryBanner';
import type { SelectOption } from '../SelectSheet';
import type { FormFieldProps } from './form-field-props';
import { FormSelectField } from './FormSelectField';

interface QuerySelectProps<Data> extends FieldProps {
  query: QueryState<Data>;
  getOptions(data: Data): SelectOption[];
  /** Adds a first option with this label, whose value is an empty string. */
  noneLabel?: string;
}

/** A `FormSelectField` whose options come from the server. */
export function FormQuerySelectField<Values extends FieldValues, Data>({
  query,
  getOptions,
  noneLabel,
  ...fieldProps
}: FormFieldProps<Values, string> & QuerySelectProps<Data>): ReactNode {
  const noneOptions = noneLabel ? [{ value: '', label: noneLabel }] : [];
  const { data, error } = query;
  return (
    <Stack gap="sm">
      <FormSelectField
        {...fieldProps}
        options={data ? [...noneOptions, ...getOptions(data)] : noneOptions}
        placeholder={data || error ? undefined : 'Loading…'}
      />
      <RetryBanner query={query} subject="the choices" />
    </Stack>
  );
}
