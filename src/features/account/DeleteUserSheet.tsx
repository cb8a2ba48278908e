import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { Sheet } from '@/components/sheets/Sheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import { deleteUserAccount } from '@/services/account/accountActions';
import { passwordFormSchema } from '@/services/account/credentialSchemas';
import { useShowSnackbar } from '@/stores/snackbarStore';

import { PasswordField } from './CredentialFields';

export function DeleteUserSheet({ onClose }: { onClose(): void }) {
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const form = useValidatedForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await deleteUserAccount(services, password);
      onClose();
      showSnackbar({ message: 'Your account has been deleted' });
    },
  });

  return (
    <Sheet
      title="Delete your account?"
      message="Your account and everything you have synced are deleted from the server for good. The data on this phone stays."
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button
            label="Delete for good"
            variant="danger"
            isFlexible
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {/* The keyboard's Done key must not confirm a deletion. */}
      <PasswordField form={form} onSubmitEditing={undefined} />
      {form.formError !== undefined && <Banner color="red" title={form.formError} />}
    </Sheet>
  );
}
