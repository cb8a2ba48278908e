import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';

import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import type { ValidatedForm } from '@/components/forms/useValidatedForm';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_PASSWORD_LENGTH } from '@/services/account/credentialSchemas';
import { SIZES } from '@/theme';

type FieldProps<Values> = Partial<TextFieldProps> & { form: ValidatedForm<Values> };

export function EmailField({ form, ...fieldProps }: FieldProps<{ email: string }>) {
  return (
    <TextField
      label="Email"
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      // Password managers pair a password with the username field, not with an email field.
      autoComplete="username"
      value={form.values.email}
      error={form.getError('email')}
      onChangeText={(email) => form.setValues({ email })}
      {...fieldProps}
    />
  );
}

export function PasswordField({
  form,
  isNewPassword = false,
  ...fieldProps
}: FieldProps<{ password: string }> & { isNewPassword?: boolean }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label="Password"
      icon={Lock}
      placeholder={isNewPassword ? `${MIN_PASSWORD_LENGTH} characters or more` : undefined}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      value={form.values.password}
      error={form.getError('password')}
      onChangeText={(password) => form.setValues({ password })}
      onSubmitEditing={form.submit}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide password' : 'Show password'}
          size={SIZES.icon}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
