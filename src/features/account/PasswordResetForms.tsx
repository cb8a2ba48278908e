import KeyRound from 'lucide-react-native/icons/key-round';

import { TextField } from '@/components/forms/TextField';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { useRunAction } from '@/hooks/useRunAction';
import { useServices } from '@/hooks/useServices';
import { requestResetCode, resetPassword } from '@/services/account/accountActions';
import {
  emailFormSchema,
  RESET_CODE_LENGTH,
  resetFormSchema,
} from '@/services/account/credentialSchemas';
import { useShowSnackbar } from '@/stores/snackbarStore';

import { AuthLayout } from './AuthLayout';
import type { AuthStepProps } from './authSteps';
import { EmailField, PasswordField } from './CredentialFields';

export function RequestCodeForm({ email, openStep }: AuthStepProps) {
  const services = useServices();
  const form = useValidatedForm({
    schema: emailFormSchema,
    defaultValues: { email },
    async onSubmit(values) {
      await requestResetCode(services, values.email);
      openStep('resetPassword', values.email);
    },
  });
  return (
    <AuthLayout
      title="Reset your password"
      hint="We’ll email you a code to choose a new one."
      form={form}
      submitLabel="Send code"
      footerLink={{
        prompt: 'Remembered it?',
        label: 'Sign in',
        onPress: () => openStep('signIn', form.values.email),
      }}
    >
      <EmailField form={form} enterKeyHint="send" onSubmitEditing={form.submit} />
    </AuthLayout>
  );
}

export function ResetPasswordForm({ email, openStep, onSignedIn }: AuthStepProps) {
  const services = useServices();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  const form = useValidatedForm({
    schema: resetFormSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: (values) => resetPassword(services, { email, ...values }).then(onSignedIn),
  });

  async function resendCode() {
    if (await runAction(requestResetCode, email)) showSnackbar({ message: 'New code sent' });
  }

  return (
    <AuthLayout
      title="Check your email"
      hint={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
      form={form}
      submitLabel="Set new password"
      fieldLink={{ label: 'Send a new code', onPress: resendCode }}
      footerLink={{
        prompt: 'Wrong address?',
        label: 'Change email',
        onPress: () => openStep('requestCode', email),
      }}
    >
      <TextField
        label="Code"
        icon={KeyRound}
        placeholder={`${RESET_CODE_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={form.values.code}
        error={form.getError('code')}
        onChangeText={(code) => form.setValues({ code })}
      />
      <PasswordField form={form} label="New password" isNewPassword />
    </AuthLayout>
  );
}
