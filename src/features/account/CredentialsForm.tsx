import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { useServices } from '@/hooks/useServices';
import { registerUser, signIn } from '@/services/account/accountActions';
import { createAccountFormSchema, signInFormSchema } from '@/services/account/credentialSchemas';

import { AuthLayout } from './AuthLayout';
import type { AuthStepProps } from './authSteps';
import { EmailField, PasswordField } from './CredentialFields';

const VARIANTS = {
  signIn: {
    texts: {
      title: 'Welcome back',
      hint: 'Sign in to sync and use AI Center.',
      submitLabel: 'Sign in',
    },
    footerTexts: { prompt: 'New here?', label: 'Create an account' },
    otherStep: 'createAccount',
    schema: signInFormSchema,
    startSession: signIn,
  },
  createAccount: {
    texts: {
      title: 'Create your account',
      hint: 'Sync your devices and use AI Center.',
      submitLabel: 'Create account',
    },
    footerTexts: { prompt: 'Have an account?', label: 'Sign in' },
    otherStep: 'signIn',
    schema: createAccountFormSchema,
    startSession: registerUser,
  },
} as const;

type Props = AuthStepProps & { step: keyof typeof VARIANTS };

export function CredentialsForm({ step, email, openStep, onSignedIn }: Props) {
  const { texts, footerTexts, otherStep, schema, startSession } = VARIANTS[step];
  const services = useServices();
  const passwordRef = useRef<TextInput>(null);
  const form = useValidatedForm({
    schema,
    defaultValues: { email, password: '' },
    onSubmit: (credentials) => startSession(services, credentials).then(onSignedIn),
  });
  const resetLink = {
    label: 'Forgot password?',
    onPress: () => openStep('requestCode', form.values.email),
  };

  return (
    <AuthLayout
      {...texts}
      form={form}
      fieldLink={step === 'signIn' ? resetLink : undefined}
      footerLink={{ ...footerTexts, onPress: () => openStep(otherStep, form.values.email) }}
    >
      <EmailField
        form={form}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField form={form} ref={passwordRef} isNewPassword={step === 'createAccount'} />
    </AuthLayout>
  );
}
