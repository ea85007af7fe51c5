import type { QueryState } from '@chalkline/api-client';
import { Banner, Stack, type FieldProps } from '@chalkline/ui';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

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
  query: { data, error, refetch },
  getOptions,
  noneLabel,
  ...fieldProps
}: FormFieldProps<Values, string> & QuerySelectProps<Data>): ReactNode {
  const noneOptions = noneLabel ? [{ value: '', label: noneLabel }] : [];
  const hasFailed = !data && Boolean(error);
  return (
    <Stack gap="sm">
      <FormSelectField
        {...fieldProps}
        options={data ? [...noneOptions, ...getOptions(data)] : noneOptions}
        placeholder={data || hasFailed ? undefined : 'Loading…'}
      />
      {hasFailed && (
        <Banner
          hue="error"
          icon={CloudWarningIcon}
          message="Couldn’t load the choices. Tap to try again."
          onPress={() => void refetch()}
        />
      )}
    </Stack>
  );
}
