import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { useBalances, useBankAccount } from '@api/services/finances';
import { SubmitButton, TextField } from '@components/form';
import { Screen } from '@components/Screen';
import { Button, Card, Fact, Loaded, Notice, Page } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useFormats } from '@hooks/useFormats';
import { useOnline } from '@store/connection';
import { toDecimal } from '#rules/money/amounts.js';
import { MINIMUM_PAYOUT_MINOR, whyNotAmount } from '#rules/money/payouts.js';
import { moneyRefusals } from '#rules/money/refusals.js';
import { parseAmount } from '#rules/money/typed-amounts.js';
import { because } from '#rules/validation.js';
import { BankAccountLink } from './BankAccountLink';
import { ConfirmPayout } from './ConfirmPayout';
import { useEarlyError } from './useEarlyError';

const amountWithin = (availableMinor, currency) =>
  z.object({
    amount_minor: z.string().transform((text, check) => {
      const { amountMinor, refusal: unreadable } = parseAmount(text, currency);
      const refusal = unreadable ?? whyNotAmount({ amountMinor, availableMinor, currency });
      if (refusal) check.addIssue(because(refusal));
      return amountMinor;
    }),
  });

export function RequestPayout({ navigation, route }) {
  const { currency } = route.params;
  const { t } = useTranslation('finances');
  const formats = useFormats();
  const online = useOnline();
  const balances = useBalances();
  const bankAccount = useBankAccount();
  // One id for every try on this screen, so that a retry makes one payout.
  const [id] = useState(() => uuid());
  const [toConfirm, setToConfirm] = useState(null);
  const available = balances.data?.find(balance => balance.currency === currency)?.available_minor ?? 0;

  const form = useForm({
    schema: amountWithin(available, currency),
    initialValues: { amount_minor: '' },
    onSubmit(amount) {
      const account = bankAccount.data;
      if (!account?.verified) throw moneyRefusals.bank_account_unverified();
      setToConfirm({ account, request: { ...amount, id, currency, bank_account_id: account.id } });
    },
  });
  useEarlyError(form, 'amount_minor', text => parseAmount(text, currency).amountMinor > available);

  const minimum = formats.money(MINIMUM_PAYOUT_MINOR, currency);
  const enough = available >= MINIMUM_PAYOUT_MINOR;
  const loaded = balances.data !== undefined && bankAccount.data !== undefined;
  const wholeBalance = enough && (
    <Button
      compact
      variant="plain"
      title={t('request.all')}
      onPress={() => form.setFieldValue('amount_minor', toDecimal(available, currency))}
    />
  );

  const renderForm = account => (
    <>
      {!enough && <Notice tone="warning" text={t('request.tooLittle', { minimum })} />}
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
      <BankAccountLink account={account} />
      {!account?.verified && <Notice tone="warning" text={t('request.needsAccount')} />}
    </>
  );

  const footer = (
    <>
      {!online && <Notice tone="warning" text={t('request.offline')} />}
      <SubmitButton title={t('request.send')} disabled={!loaded || !online} />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen title={t('request.title')} footer={footer}>
        <Page narrow refreshes={[balances, bankAccount]}>
          <Loaded query={balances}>{() => <Loaded query={bankAccount}>{renderForm}</Loaded>}</Loaded>
        </Page>
        {toConfirm && (
          <ConfirmPayout {...toConfirm} onDone={navigation.goBack} onClose={() => setToConfirm(null)} />
        )}
      </Screen>
    </FormikProvider>
  );
}
