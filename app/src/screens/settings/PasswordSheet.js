import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { usePasswordChange } from '@api/services/account';
import { PasswordField, SubmitButton } from '@components/form';
import { Sheet } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { toast } from '@store/overlays';
import { passwordChange } from '#rules/accounts/schemas.js';

export function PasswordSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const change = usePasswordChange();
  const form = useForm({
    schema: passwordChange,
    initialValues: { password: '', new_password: '' },
    async onSubmit(request) {
      await change.mutateAsync(request);
      toast(t('passwordChanged'));
      onClose();
    },
  });
  return (
    <FormikProvider value={form}>
      <Sheet title={t('changePassword')} onClose={onClose} footer={<SubmitButton title={t('common:save')} />}>
        <PasswordField label={t('currentPassword')} />
        <PasswordField isNew name="new_password" label={t('newPassword')} hint={t('newPasswordHint')} />
      </Sheet>
    </FormikProvider>
  );
}
