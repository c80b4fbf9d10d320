import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSigning } from '@api/services/prescriptions';
import { PasswordField, SubmitButton } from '@components/form';
import { Sheet, Text } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { signRequest } from '#rules/prescribing/schemas.js';
import { isolated } from '#rules/text.js';
import { OriginNotice } from './OriginNotice';

/** Signs the revision that was on screen when the sheet opened, and no later one. */
export function SignSheet({ draft, overrides, onClose }) {
  const { t } = useTranslation('prescriptions');
  const signing = useSigning(draft.id);
  const form = useForm({
    schema: signRequest,
    initialValues: { password: '', revision: draft.revision },
    onSubmit: request => signing.mutateAsync({ ...request, overrides }),
  });
  return (
    <FormikProvider value={form}>
      <Sheet
        title={t('sign.title')}
        onClose={onClose}
        footer={<SubmitButton icon="draw-pen" title={t('sign.confirm')} />}
      >
        <Text>{t('sign.body', { name: isolated(draft.patient_name) })}</Text>
        {draft.replaces_id && <OriginNotice serial={draft.original_serial} replaces />}
        <PasswordField autoFocus label={t('sign.password')} onSubmitEditing={form.submitForm} />
      </Sheet>
    </FormikProvider>
  );
}
