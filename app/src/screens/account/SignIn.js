import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '@api/services/account';
import { EmailField, PasswordField, SubmitButton } from '@components/form';
import { LanguageButton } from '@components/LanguageButton';
import { Screen } from '@components/Screen';
import { Button, Card, Empty, Notice, Page } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useAccount } from '@store/account';
import { signInRequest } from '#rules/accounts/schemas.js';

export function SignIn({ navigation }) {
  const { t } = useTranslation('account');
  const lapsedEmail = useAccount(account => (account.lapsed ? account.provider?.email : undefined));
  const signIn = useSignIn();
  const form = useForm({
    schema: signInRequest,
    initialValues: { email: lapsedEmail ?? '', password: '' },
    onSubmit: request => signIn.mutateAsync(request),
  });

  return (
    <FormikProvider value={form}>
      <Screen title={t('common:appName')} actions={<LanguageButton />}>
        <Page narrow>
          <Empty icon="head-heart-outline" title={t('welcome.title')} hint={t('welcome.hint')} />
          {Boolean(lapsedEmail) && <Notice text={t('welcome.lapsed')} />}
          <Card>
            <EmailField label={t('email')} />
            <PasswordField label={t('password')} returnKeyType="go" onSubmitEditing={form.submitForm} />
            <SubmitButton title={t('signIn')} />
            <Button
              compact
              variant="plain"
              title={t('forgotPassword')}
              onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
            />
          </Card>
          <Button
            variant="outlined"
            title={t('signUp.title')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </Page>
      </Screen>
    </FormikProvider>
  );
}
