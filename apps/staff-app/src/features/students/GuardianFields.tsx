import type { GuardianResponse } from '@chalkline/api-client';
import { FieldGroup, IconBlob, IconButton, ListGroup, ListRow, Sheet } from '@chalkline/ui';
import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';

import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { GuardianSearch } from './GuardianSearch';
import { createGuardianValues, type StudentValues } from './student-values';

/** A student's guardians, each either new or shared with another student. */
export function GuardianFields({ control }: { control: Control<StudentValues> }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'guardians' });
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function linkGuardian(guardian: GuardianResponse): void {
    setIsSearchOpen(false);
    if (!fields.some(({ guardianId }) => guardianId === guardian.id)) {
      append(createGuardianValues(guardian), { shouldFocus: false });
    }
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <FieldGroup
          key={id}
          title={`Guardian ${index + 1}`}
          icon={UsersIcon}
          hue="chat"
          action={
            <IconButton
              icon={XIcon}
              accessibilityLabel={`Remove guardian ${index + 1}`}
              onPress={() => remove(index)}
            />
          }
        >
          <FormTextField
            control={control}
            name={`guardians.${index}.name`}
            rules={requireText('Enter the guardian’s name.')}
            label="Guardian’s name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name={`guardians.${index}.email`}
            label="Email"
            hint="Optional. Only administrators see it."
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name={`guardians.${index}.externalId`}
            label="Guardian ID"
            hint="Optional."
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FieldGroup>
      ))}
      <ListGroup>
        <ListRow
          title="Add a guardian"
          leading={<IconBlob icon={UserPlusIcon} hue="chat" />}
          onPress={() => append(createGuardianValues())}
        />
        <ListRow
          title="Link a sibling’s guardian"
          leading={<IconBlob icon={LinkIcon} hue="chat" />}
          onPress={() => setIsSearchOpen(true)}
        />
      </ListGroup>
      {isSearchOpen && (
        <Sheet title="Link a guardian" isFullHeight onDismiss={() => setIsSearchOpen(false)}>
          <GuardianSearch onSelect={linkGuardian} />
        </Sheet>
      )}
    </>
  );
}
