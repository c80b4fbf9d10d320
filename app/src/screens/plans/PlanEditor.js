import { FormikProvider, useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanSaving } from '@api/services/plans';
import { DateField, SubmitButton, TextField } from '@components/form';
import { Screen } from '@components/Screen';
import { Button, Card, Hint, Page } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { toast } from '@store/overlays';
import { planRequest } from '#rules/plans/schemas.js';
import { GoalFields } from './GoalFields';
import { PlanContents } from './PlanContents';
import { useOwnActivePlan } from './useOwnActivePlan';

const BLANK_PLAN = { diagnosis: '', interventions: '', review_date: '', goals: [] };

/** Apart from the screen, so that a keystroke renders only what reads the form. */
function PlanValues({ initialValues, patientId, base, onSaved, children }) {
  const { t } = useTranslation('plans');
  const saving = usePlanSaving();
  const form = useForm({
    schema: planRequest,
    initialValues,
    toRequest: values => ({ ...values, patient_id: patientId, base_version: base?.version }),
    async onSubmit(plan) {
      await saving.mutateAsync(plan);
      toast(t('saved'));
      liftGuard();
      onSaved();
    },
  });
  const liftGuard = useLeaveGuard(form.dirty);
  return <FormikProvider value={form}>{children}</FormikProvider>;
}

/** While the form is being sent, the newer version is its own. */
function NewerVersion({ plan, onKeepMine }) {
  const { t } = useTranslation('plans');
  if (useFormikContext().isSubmitting) return null;
  return (
    <Card tone="warning" title={t('overtaken', { version: plan.version })}>
      <PlanContents plan={plan} />
      <Button variant="outlined" title={t('keepMine')} onPress={onKeepMine} />
    </Card>
  );
}

export function PlanEditor({ navigation, route }) {
  const { t } = useTranslation('plans');
  const { patientId, afresh } = route.params;
  const active = useOwnActivePlan(patientId);
  const [base, setBase] = useState(active);
  // Fixed at the start, so that a newer version never changes what counts as unsaved.
  const [initialValues] = useState(afresh ? BLANK_PLAN : (active ?? BLANK_PLAN));

  return (
    <PlanValues {...{ initialValues, patientId, base }} onSaved={() => navigation.goBack()}>
      <Screen
        title={t(initialValues === BLANK_PLAN ? 'new' : 'edit')}
        footer={<SubmitButton title={t('save', { version: (base?.version ?? 0) + 1 })} />}
      >
        <Page narrow>
          {active && active.version !== base?.version && (
            <NewerVersion plan={active} onKeepMine={() => setBase(active)} />
          )}
          {afresh && base && <Hint>{t('replaces', { version: base.version })}</Hint>}
          <TextField name="diagnosis" label={t('diagnosis')} />
          <TextField name="interventions" label={t('interventions')} multiline />
          <DateField name="review_date" label={t('reviewDate')} />
          <GoalFields />
        </Page>
      </Screen>
    </PlanValues>
  );
}
