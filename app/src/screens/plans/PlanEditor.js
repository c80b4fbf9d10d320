import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanSaving } from '@api/services/plans';
import { DateField, SubmitButton, TextField } from '@components/form';
import { Screen } from '@components/Screen';
import { Button, Card, Page } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { toast } from '@store/overlays';
import { planRequest } from '#rules/plans/schemas.js';
import { GoalFields } from './GoalFields';
import { PlanContents } from './PlanContents';
import { useOwnActivePlan } from './useOwnActivePlan';

const BLANK_PLAN = { diagnosis: '', interventions: '', review_date: '', goals: [] };

export function PlanEditor({ navigation, route }) {
  const { t } = useTranslation('plans');
  const { patientId } = route.params;
  const saving = usePlanSaving();
  const active = useOwnActivePlan(patientId);
  const [base, setBase] = useState(active);
  const form = useForm({
    schema: planRequest,
    initialValues: base ?? BLANK_PLAN,
    toRequest: values => ({ ...values, patient_id: patientId, base_version: base?.version }),
    async onSubmit(plan) {
      await saving.mutateAsync(plan);
      toast(t('saved'));
      liftGuard();
      navigation.goBack();
    },
  });
  const liftGuard = useLeaveGuard(form.dirty);
  const overtaken = active?.version !== base?.version && !form.isSubmitting;

  return (
    <FormikProvider value={form}>
      <Screen
        title={t(base ? 'edit' : 'new')}
        footer={<SubmitButton title={t('save', { version: (base?.version ?? 0) + 1 })} />}
      >
        <Page narrow>
          {active && overtaken && (
            <Card tone="warning" title={t('overtaken', { version: active.version })}>
              <PlanContents plan={active} />
              <Button variant="outlined" title={t('keepMine')} onPress={() => setBase(active)} />
            </Card>
          )}
          <TextField name="diagnosis" label={t('diagnosis')} />
          <TextField name="interventions" label={t('interventions')} multiline />
          <DateField name="review_date" label={t('reviewDate')} />
          <GoalFields />
        </Page>
      </Screen>
    </FormikProvider>
  );
}
