import type { ClassResponse } from '@chalkline/api-client';
import { useSubjects } from '@chalkline/api-client/subjects';
import { ChoicePills, Stack, TextField, type FieldProps, type Option } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { matchesSearch } from '../../formatting/search';
import type { FormFieldProps } from './form-field-props';
import { FormSelectField } from './FormSelectField';

const MAX_SUGGESTION_COUNT = 6;

interface SubjectFieldProps extends FieldProps {
  /** Limits the field to the subjects that the user may write in this class. */
  schoolClass?: Pick<ClassResponse, 'writableSubjects' | 'canWriteAllSubjects'>;
}

/** A form field whose value is a subject's name. A user who may write any subject can type one. */
export function FormSubjectField<Values extends FieldValues>({
  schoolClass,
  ...fieldProps
}: FormFieldProps<Values, string> & SubjectFieldProps): ReactNode {
  if (schoolClass && !schoolClass.canWriteAllSubjects) {
    return (
      <FormSelectField {...fieldProps} options={schoolClass.writableSubjects.map(createOption)} />
    );
  }
  return <SubjectInput {...fieldProps} preferredNames={schoolClass?.writableSubjects ?? []} />;
}

function SubjectInput<Values extends FieldValues>({
  control,
  name,
  rules,
  preferredNames,
  ...fieldProps
}: FormFieldProps<Values, string> & FieldProps & { preferredNames: readonly string[] }): ReactNode {
  const subjects = useSubjects().data;
  const { field, fieldState } = useController({ control, name, rules });
  const text: string = field.value;
  const names = [
    ...new Set([...preferredNames, ...(subjects ?? []).map((subject) => subject.name)]),
  ];
  const isExisting = names.some(
    (subjectName) => subjectName.toLowerCase() === text.trim().toLowerCase(),
  );
  const suggestions = isExisting
    ? []
    : names.filter((subjectName) => matchesSearch(subjectName, text));
  const isNew = subjects !== undefined && text.trim() !== '' && !isExisting;

  return (
    <Stack gap="sm">
      <TextField
        {...fieldProps}
        hint={isNew ? 'This will be added as a new subject.' : fieldProps.hint}
        autoCapitalize="words"
        value={text}
        onChangeText={field.onChange}
        errorMessage={fieldState.error?.message}
      />
      {suggestions.length > 0 && (
        <ChoicePills
          options={suggestions.slice(0, MAX_SUGGESTION_COUNT).map(createOption)}
          selectedValues={[]}
          onPress={field.onChange}
        />
      )}
    </Stack>
  );
}

function createOption(subjectName: string): Option<string> {
  return { value: subjectName, label: subjectName };
}
