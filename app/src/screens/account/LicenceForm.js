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
import { isPractising } from '#rules/accounts/licence.js';
import { licenceRequest } from '#rules/accounts/schemas.js';
import { LicenceFields, licenceValues } from './LicenceFields';

/** A correction starts from what was sent last. A renewal needs a new date and a new document. */
function startingValues({ submission, ...provider }, editing) {
  if (submission && submission.status !== 'approved') return licenceValues(submission);
  return licenceValues(editing ? provider : { ...provider, licence_expiry: null, licence_doc_path: null });
}

/** `editing` is for a change of name or specialty, which can rest on the licence that is on file. */
export function LicenceForm({ navigation, route }) {
  const editing = Boolean(route.params?.editing);
  const { t } = useTranslation('account');
  const provider = useProvider();
  const submission = useLicenceSubmission();
  const [initialValues] = useState(() => startingValues(provider, editing));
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
  if (!provider) return null;

  const reason = provider.submission?.rejection_reason;

  return (
    <FormikProvider value={form}>
      <Screen
        title={t(editing ? 'status.pending_review.action' : `status.${provider.status}.action`)}
        footer={<SubmitButton title={t('licence.submit')} />}
      >
        <Page narrow>
          {Boolean(reason) && <Notice tone="warning" title={t('reason')} text={reason} own />}
          {isPractising(provider) && <Notice text={t('renewal.meanwhile')} />}
          <Card>
            <LicenceFields />
          </Card>
        </Page>
      </Screen>
    </FormikProvider>
  );
}
