import { selectSchool } from '@chalkline/api-client';
import { brandColors, Button, Text } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { createSubmitHandler } from '../../components/forms/create-submit-handler';
import { FormError } from '../../components/forms/FormError';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { SchoolSplash } from '../../components/SchoolSplash';
import { SignInLayout } from './SignInLayout';

const APP_BRANDING = { name: 'Chalkline', logoUrl: null, splashUrl: null };

export function SchoolCodeScreen({ footer }: { footer: ReactNode }): ReactNode {
  const form = useForm({ defaultValues: { code: '' } });
  const submitForm = createSubmitHandler(form, ({ code }) => selectSchool(code));

  return (
    <SignInLayout
      title="Find your school"
      message="Enter the code your school gave you."
      showsAppName={false}
      hero={
        <SchoolSplash branding={APP_BRANDING}>
          <Text color={brandColors.onHero} align="center">
            From the first stop to the last bell
          </Text>
        </SchoolSplash>
      }
    >
      <FormTextField
        control={form.control}
        name="code"
        rules={requireText('Enter your school code.')}
        label="School code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label="Continue" isLoading={form.formState.isSubmitting} onPress={submitForm} />
      {footer}
    </SignInLayout>
  );
}
