import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSignUp } from '@api/services/account';
import { EmailField, PasswordField, SubmitButton } from '@components/form';
import { LanguageButton } from '@components/LanguageButton';
import { Screen } from '@components/Screen';
import { Card, Notice, Page } from '@components/ui';
import { deviceTimeZone } from '@device/region';
import { useForm } from '@hooks/useForm';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { signUpRequest } from '#rules/accounts/schemas.js';
import { LicenceFields, licenceValues } from './LicenceFields';

export function SignUp() {
  const { t, i18n } = useTranslation('account');
  const signUp = useSignUp();
  const form = useForm({
    schema: signUpRequest,
    initialValues: { email: '', password: '', ...licenceValues() },
    toRequest: values => ({ ...values, timezone: deviceTimeZone(), language: i18n.language }),
    onSubmit: request => signUp.mutateAsync(request),
  });
  useLeaveGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('signUp.title')}
        actions={<LanguageButton />}
        footer={<SubmitButton title={t('licence.submit')} />}
      >
        <Page narrow>
          <Notice icon="shield-check-outline" text={t('signUp.hint')} />
          <Card title={t('signUp.account')}>
            <EmailField label={t('email')} />
            <PasswordField label={t('password')} hint={t('passwordHint')} isNew />
          </Card>
          <Card title={t('licence.title')}>
            <LicenceFields />
          </Card>
        </Page>
      </Screen>
    </FormikProvider>
  );
}
