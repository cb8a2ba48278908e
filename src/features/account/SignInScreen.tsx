import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/Screen';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { getSyncBlocker, getSyncState, needsOwnershipDecision } from '@/services/sync/syncState';

import type { AuthStep, AuthStepProps } from './authSteps';
import { CredentialsForm } from './CredentialsForm';
import { NoServerState } from './NoServerState';
import { RequestCodeForm, ResetPasswordForm } from './PasswordResetForms';

function AuthSteps({ initialEmail }: { initialEmail: string }) {
  const navigation = useNavigation();
  const { database, session } = useServices();
  const [step, setStep] = useState<AuthStep>('signIn');
  const [email, setEmail] = useState(initialEmail);
  useBackHandler(step !== 'signIn', () => setStep('signIn'));

  const stepProps: AuthStepProps = {
    email,
    openStep(nextStep, typedEmail) {
      setStep(nextStep);
      setEmail(typedEmail);
    },
    async onSignedIn() {
      const blocker = getSyncBlocker(
        await getSyncState(database.reader),
        session.getSession()?.userId,
      );
      // The user may have closed the screen during the request.
      if (!navigation.isFocused()) return;
      navigation.dispatch(
        needsOwnershipDecision(blocker) ? StackActions.popTo('Sync') : StackActions.pop(),
      );
    },
  };

  if (step === 'requestCode') return <RequestCodeForm {...stepProps} />;
  if (step === 'resetPassword') return <ResetPasswordForm {...stepProps} />;
  return <CredentialsForm key={step} step={step} {...stepProps} />;
}

export function SignInScreen() {
  const { api } = useServices();
  const query = useDatabaseQuery({
    key: ['syncState'],
    topics: ['device_value'],
    read: getSyncState,
  });
  return (
    <StackScreen isForm>
      {api.hasServer ? (
        <QueryView query={query}>
          {({ lastUser }) => <AuthSteps initialEmail={lastUser?.email ?? ''} />}
        </QueryView>
      ) : (
        <NoServerState />
      )}
    </StackScreen>
  );
}
