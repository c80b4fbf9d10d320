import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useReferral } from '@api/services/team';
import { SubmitButton, TextField } from '@components/form';
import { Screen } from '@components/Screen';
import { Card, Notice, Page } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { toast } from '@store/overlays';
import { referralRequest } from '#rules/referrals/schemas.js';
import { ColleagueRow } from './ColleagueRow';
import { PatientField } from './PatientField';

export function ReferralForm({ navigation, route }) {
  const { t } = useTranslation('team');
  const { colleague } = route.params;
  const referral = useReferral();
  const [id] = useState(() => uuid());
  const form = useForm({
    schema: referralRequest,
    initialValues: { id, to_provider_id: colleague.id, patient_id: '', note: '' },
    async onSubmit(request) {
      await referral.mutateAsync(request);
      toast(t('form.sent'));
      liftGuard();
      navigation.goBack();
    },
  });
  const liftGuard = useLeaveGuard(form.values.note.trim() !== '');

  return (
    <FormikProvider value={form}>
      <Screen title={t('form.title')} footer={<SubmitButton title={t('form.send')} />}>
        <Page narrow>
          <Card>
            <ColleagueRow colleague={colleague} />
          </Card>
          <Card>
            <PatientField name="patient_id" label={t('form.patient')} />
            <TextField name="note" label={t('form.note')} hint={t('form.noteHint')} multiline />
          </Card>
          <Notice icon="shield-lock-outline" text={t('form.privacy')} />
        </Page>
      </Screen>
    </FormikProvider>
  );
}
