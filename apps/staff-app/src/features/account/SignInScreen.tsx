import { clearSchool, signIn, useAuthStore, type RememberedSchool } from '@chalkline/api-client';
import { Banner, Button, Text } from '@chalkline/ui';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { createSubmitHandler } from '../../components/forms/create-submit-handler';
import { FormError } from '../../components/forms/FormError';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { SchoolSplash } from '../../components/SchoolSplash';
import { SignInLayout } from './SignInLayout';

interface SignInScreenProps {
  school: RememberedSchool;
  footer: ReactNode;
}

export function SignInScreen({ school, footer }: SignInScreenProps): ReactNode {
  const isSessionExpired = useAuthStore((state) => state.isSessionExpired);
  const form = useForm({ defaultValues: { username: '', password: '' } });
  const submitForm = createSubmitHandler(form, (values) =>
    signIn({ ...values, schoolCode: school.code }),
  );

  return (
    <SignInLayout
      title="Welcome back"
      message="Sign in with the account your school gave you."
      hero={
        <SchoolSplash branding={school}>
          <Button
            label={`${school.code} · Change school`}
            variant="heroSecondary"
            size="small"
            onPress={() => void clearSchool()}
          />
        </SchoolSplash>
      }
    >
      {isSessionExpired && (
        <Banner
          hue="warning"
          icon={InfoIcon}
          message="You were signed out. Any unsent changes will be sent when you sign in again."
        />
      )}
      <FormTextField
        control={form.control}
        name="username"
        rules={requireText('Enter your username.')}
        label="Username"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        rules={{ required: 'Enter your password.' }}
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label="Sign in" isLoading={form.formState.isSubmitting} onPress={submitForm} />
      <Text variant="detail" align="center">
        Forgot your password? Ask your administrator.
      </Text>
      {footer}
    </SignInLayout>
  );
}
