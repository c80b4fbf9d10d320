import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetConfirmation, useResetRequest } from '@api/services/account';
import { EmailField, PasswordField, SubmitButton, TextField } from '@components/form';
import { Screen } from '@components/Screen';
import { Button, Card, Hint, Notice, Page } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { toast } from '@store/overlays';
import { resetConfirmation, resetRequest } from '#rules/accounts/schemas.js';

function AskForCode({ email, onNext }) {
  const { t } = useTranslation('account');
  const codeRequest = useResetRequest();
  const form = useForm({
    schema: resetRequest,
    initialValues: { email },
    async onSubmit(request) {
      await codeRequest.mutateAsync(request);
      onNext({ email: request.email, mailed: true });
    },
  });

  return (
    <FormikProvider value={form}>
      <Hint>{t('reset.hint')}</Hint>
      <EmailField label={t('email')} />
      <SubmitButton title={t('reset.send')} />
      {/* A clinic without mail has its operator hand out the code. */}
      <Button
        compact
        variant="plain"
        title={t('reset.haveCode')}
        onPress={() => onNext({ email: form.values.email, mailed: false })}
      />
    </FormikProvider>
  );
}

function EnterCode({ email, mailed, onAskAgain, onDone }) {
  const { t } = useTranslation('account');
  const confirmation = useResetConfirmation();
  const form = useForm({
    schema: resetConfirmation,
    initialValues: { email, code: '', password: '' },
    async onSubmit(request) {
      await confirmation.mutateAsync(request);
      toast(t('reset.done'));
      onDone();
    },
  });

  return (
    <FormikProvider value={form}>
      {mailed && <Notice icon="email-outline" text={t('reset.sent')} />}
      <EmailField label={t('email')} />
      <TextField name="code" label={t('reset.code')} ltr inputMode="numeric" autoComplete="one-time-code" />
      <PasswordField label={t('reset.newPassword')} hint={t('passwordHint')} isNew />
      <SubmitButton title={t('reset.save')} />
      <Button
        compact
        variant="plain"
        title={t('reset.again')}
        onPress={() => onAskAgain(form.values.email)}
      />
    </FormikProvider>
  );
}

export function ResetPassword({ navigation, route }) {
  const { t } = useTranslation('account');
  const [step, setStep] = useState({ asking: true, email: route.params?.email ?? '' });

  return (
    <Screen title={t('reset.title')}>
      <Page narrow>
        <Card>
          {step.asking ? (
            <AskForCode email={step.email} onNext={setStep} />
          ) : (
            <EnterCode
              email={step.email}
              mailed={step.mailed}
              onAskAgain={email => setStep({ asking: true, email })}
              onDone={() => navigation.goBack()}
            />
          )}
        </Card>
      </Page>
    </Screen>
  );
}
