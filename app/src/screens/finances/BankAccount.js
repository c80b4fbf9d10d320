import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBankAccount, useSaveBankAccount } from '@api/services/finances';
import { FileField, PasswordField, SubmitButton, TextField } from '@components/form';
import { Screen } from '@components/Screen';
import { Button, Card, Fact, Hint, Loaded, Notice, Page } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { toast } from '@store/overlays';
import { hasFullIbanLength, iban } from '#rules/money/iban.js';
import { bankAccountRequest } from '#rules/money/payouts.js';
import { BankAccountBadge } from './BankAccountBadge';
import { ibanText } from './iban-text';
import { useEarlyError } from './useEarlyError';

function SavedAccount({ account }) {
  const { t } = useTranslation('finances');
  return (
    <Card title={t('bank.saved')} action={<BankAccountBadge status={account.status} />}>
      <Fact label={t('bank.holder')} value={account.holder_name} own />
      <Fact label={t('bank.iban')} value={ibanText(account.iban)} />
      {account.status === 'pending' && <Notice text={t('bank.pendingHint')} />}
      {account.status === 'rejected' && (
        <Notice tone="danger" title={t('bank.rejectedHint')} text={account.rejection_reason} own />
      )}
    </Card>
  );
}

function AccountFields({ replacing, ibanValid }) {
  const { t } = useTranslation('finances');
  return (
    <Card title={t(replacing ? 'bank.change' : 'bank.add')}>
      {replacing ? (
        <Notice tone="warning" text={t('bank.changeHint')} />
      ) : (
        <Hint>{t('bank.pendingHint')}</Hint>
      )}
      <TextField
        name="holder_name"
        label={t('bank.holder')}
        hint={t('bank.holderHint')}
        autoComplete="name"
      />
      <TextField
        name="iban"
        label={t('bank.iban')}
        hint={t(ibanValid ? 'bank.ibanValid' : 'bank.ibanHint')}
        ltr
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FileField name="letter_path" purpose="bank_letter" label={t('bank.letter')} optional />
      <PasswordField label={t('bank.password')} hint={t('bank.passwordHint')} />
    </Card>
  );
}

export function BankAccount() {
  const { t } = useTranslation('finances');
  const bankAccount = useBankAccount();
  const save = useSaveBankAccount();
  const [changing, setChanging] = useState(false);

  const form = useForm({
    schema: bankAccountRequest,
    initialValues: { holder_name: '', iban: '', letter_path: '', password: '' },
    toRequest: values => ({ ...values, letter_path: values.letter_path || undefined }),
    async onSubmit(request, { resetForm }) {
      await save.mutateAsync(request);
      await bankAccount.refetch();
      resetForm();
      setChanging(false);
      toast(t('bank.sent'));
    },
  });
  useEarlyError(form, 'iban', hasFullIbanLength);
  useLeaveGuard(form.dirty);

  const editing = changing || bankAccount.data === null;
  const footer = editing ? (
    <SubmitButton title={t('bank.send')} />
  ) : (
    bankAccount.data && (
      <Button variant="outlined" title={t('bank.change')} onPress={() => setChanging(true)} />
    )
  );

  return (
    <FormikProvider value={form}>
      <Screen title={t('bank.title')} footer={footer}>
        <Page narrow refreshes={[bankAccount]}>
          <Loaded query={bankAccount}>{account => account && <SavedAccount account={account} />}</Loaded>
          {editing && (
            <AccountFields replacing={changing} ibanValid={iban.safeParse(form.values.iban).success} />
          )}
        </Page>
      </Screen>
    </FormikProvider>
  );
}
