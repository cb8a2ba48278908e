export type AuthStep = 'signIn' | 'createAccount' | 'requestCode' | 'resetPassword';

export type AuthStepProps = {
  /** What the user typed in the previous step. */
  email: string;
  openStep(step: AuthStep, email: string): void;
  onSignedIn(): Promise<void>;
};
