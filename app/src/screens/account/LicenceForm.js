import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLicenceSubmission } from '@api/services/account';
import { SubmitButton } from '@components/form';
import { Screen } from '@components/Screen';
import { Card, Notice, Page } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { useProvider } from '@store/account';
import { toast } from '@store/overlays';
import { licenceRequest } from '#rules/accounts/schemas.js';
import { LicenceFields, licenceValues } from './LicenceFields';

/** A correction starts from what was sent last. A renewal needs a new date and a new document. */
function startingValues({ submission, ...provider }) {
  if (submission && submission.status !== 'approved') return licenceValues(submission);
  return licenceValues({ ...provider, licence_expiry: null, licence_doc_path: null });
}

export function LicenceForm({ navigation }) {
  const { t } = useTranslation('account');
  const provider = useProvider();
  const submission = useLicenceSubmission();
  const [initialValues] = useState(() => startingValues(provider));
  const form = useForm({
    schema: licenceRequest,
    initialValues,
    async onSubmit(request) {
      await submission.mutateAsync(request);
      toast(t('licence.submitted'));
      liftGuard();
      // A change of status has already started the stack afresh.
      if (navigation.canGoBack()) navigation.goBack();
    },
  });
  const liftGuard = useLeaveGuard(form.dirty);
  const reason = provider.submission?.rejection_reason;

  return (
    <FormikProvider value={form}>
      <Screen
        title={t(`status.${provider.status}.action`)}
        footer={<SubmitButton title={t('licence.submit')} />}
      >
        <Page narrow>
          {Boolean(reason) && <Notice tone="warning" title={t('reason')} text={reason} own />}
          <Card>
            <LicenceFields />
          </Card>
        </Page>
      </Screen>
    </FormikProvider>
  );
}
