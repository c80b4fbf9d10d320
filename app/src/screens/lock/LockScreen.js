import { FormikProvider } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { unlockWithBiometrics, unlockWithPassword } from '@api/unlocking';
import { PasswordField, SubmitButton } from '@components/form';
import { LanguageButton } from '@components/LanguageButton';
import { HeaderBar } from '@components/Screen';
import { Button, Card, Empty, Page, Stack, Text } from '@components/ui';
import { biometrics } from '@device/biometrics';
import { Cover } from '@device/Cover';
import { directionProps } from '@device/direction';
import { useDirection } from '@hooks/useDirection';
import { useForm } from '@hooks/useForm';
import { useProvider } from '@store/account';
import { IDLE_MINUTES } from '@store/lock';
import { colors } from '@theme';
import { signInRequest } from '#rules/accounts/schemas.js';
import { SignOutInstead } from './SignOutInstead';

const unlockRequest = signInRequest.pick({ password: true });

export function LockScreen() {
  const { t } = useTranslation('lock');
  const provider = useProvider();
  const [hasBiometrics, setHasBiometrics] = useState(false);
  const form = useForm({
    schema: unlockRequest,
    initialValues: { password: '' },
    onSubmit: ({ password }) => unlockWithPassword(password),
  });
  useEffect(() => {
    biometrics.isEnrolled().then(setHasBiometrics);
  }, []);

  return (
    <Cover label={t('title')}>
      <View {...directionProps(useDirection(), styles.screen)}>
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
          <HeaderBar>
            <Stack grow>
              <Text variant="heading" role="heading" own numberOfLines={2}>
                {provider.full_name}
              </Text>
            </Stack>
            <LanguageButton />
          </HeaderBar>
          <Page narrow>
            <Empty
              icon="lock-outline"
              title={t('title')}
              hint={t('hint', { time: t('common:minutes', { count: IDLE_MINUTES }) })}
            />
            <FormikProvider value={form}>
              <Card>
                <PasswordField
                  label={t('account:password')}
                  returnKeyType="go"
                  onSubmitEditing={form.submitForm}
                />
                <SubmitButton title={t('unlock')} />
                {hasBiometrics && (
                  <Button
                    variant="outlined"
                    icon="fingerprint"
                    title={t('useBiometrics')}
                    onPress={unlockWithBiometrics}
                  />
                )}
              </Card>
            </FormikProvider>
            <SignOutInstead />
          </Page>
        </KeyboardAvoidingView>
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.page } });
