import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { useBalances, useBankAccount, useRequestPayout } from '@api/services/finances';
import { SubmitButton, TextField } from '@components/form';
import { Screen } from '@components/Screen';
import { Button, Card, Fact, Hint, Loaded, Notice, Page } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useFormats } from '@hooks/useFormats';
import { toast } from '@store/overlays';
import { toDecimal } from '#rules/money/amounts.js';
import { MINIMUM_PAYOUT_MINOR } from '#rules/money/payouts.js';
import { parseAmount } from '#rules/money/typed-amounts.js';
import { because } from '#rules/validation.js';
import { BankAccountLink } from './BankAccountLink';

// The server judges the limits: after a lost reply the balance here is already lower, and would block the retry.
const amountIn = currency =>
  z.object({
    amount_minor: z.string().transform((text, check) => {
      const { amountMinor, refusal } = parseAmount(text, currency);
      if (refusal) check.addIssue(because(refusal));
      return amountMinor;
    }),
  });

export function RequestPayout({ navigation, route }) {
  const { currency } = route.params;
  const { t } = useTranslation('finances');
  const formats = useFormats();
  const balances = useBalances();
  const bankAccount = useBankAccount();
  const requestPayout = useRequestPayout();
  // One id for every try, so that a retry makes one payout.
  const [id] = useState(() => uuid());

  const form = useForm({
    schema: amountIn(currency),
    initialValues: { amount_minor: '' },
    async onSubmit(amount) {
      const payout = await requestPayout.mutateAsync({
        ...amount,
        id,
        currency,
        bank_account_id: bankAccount.data.id,
      });
      toast(t('request.done', { amount: formats.money(payout.amount_minor, currency) }));
      navigation.goBack();
    },
  });

  const available = balances.data?.find(balance => balance.currency === currency)?.available_minor ?? 0;
  const minimum = formats.money(MINIMUM_PAYOUT_MINOR, currency);
  const ready = Boolean(balances.data && bankAccount.data);
  const wholeBalance = available >= MINIMUM_PAYOUT_MINOR && (
    <Button
      compact
      variant="plain"
      title={t('request.all')}
      onPress={() => form.setFieldValue('amount_minor', toDecimal(available, currency))}
    />
  );

  const renderForm = account => (
    <>
      <Card>
        <Fact label={t('balance.available')} value={formats.money(available, currency)} />
        <TextField
          name="amount_minor"
          label={t('request.amount', { currency })}
          hint={t('request.minimum', { minimum })}
          ltr
          inputMode="decimal"
          maxLength={24}
          trailing={wholeBalance}
        />
      </Card>
      {available < MINIMUM_PAYOUT_MINOR && (
        <Notice tone="warning" text={t('request.tooLittle', { minimum })} />
      )}
      <BankAccountLink account={account} />
      {!account?.verified && <Notice tone="warning" text={t('request.needsAccount')} />}
      <Hint>{t('request.next')}</Hint>
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('request.title')}
        footer={<SubmitButton title={t('request.send')} disabled={!ready} />}
      >
        <Page narrow refreshes={[balances, bankAccount]}>
          <Loaded query={balances}>{() => <Loaded query={bankAccount}>{renderForm}</Loaded>}</Loaded>
        </Page>
      </Screen>
    </FormikProvider>
  );
}
