import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useRuleAddition } from '@api/services/schedule';
import { ChoiceField, PickerField, SubmitButton, TextField, useDiscardQuestion } from '@components/form';
import { Sheet } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useProvider } from '@store/account';
import { toast } from '@store/overlays';
import { toDecimal } from '#rules/money/amounts.js';
import { COMMON_CURRENCIES, currencyOfCountry } from '#rules/money/currencies.js';
import { ruleForm } from '#rules/schedule/forms.js';
import { SESSION_LENGTHS } from '#rules/schedule/schemas.js';
import { WEEKDAYS } from '#rules/schedule/week.js';
import { TimeRangeFields } from './TimeRangeFields';

const CURRENCIES = COMMON_CURRENCIES.map(code => ({ value: code, label: code }));

/** Starts with the length and price of the rule that it is `like`. */
export function RuleSheet({ like, onClose }) {
  const { t } = useTranslation('schedule');
  const provider = useProvider();
  const addition = useRuleAddition();
  const [id] = useState(() => uuid());
  const form = useForm({
    schema: ruleForm,
    initialValues: {
      id,
      weekday: null,
      start_time: '09:00',
      end_time: '12:00',
      session_minutes: like?.session_minutes ?? 60,
      price_minor: like ? toDecimal(like.price_minor, like.currency) : '',
      currency: like?.currency ?? currencyOfCountry(provider.licence_country) ?? 'USD',
    },
    async onSubmit(rule) {
      await addition.mutateAsync(rule);
      toast(t('ruleAdded'));
      onClose();
    },
  });
  const { guarded, question } = useDiscardQuestion(form);

  return (
    <FormikProvider value={form}>
      <Sheet
        title={t('addRule')}
        onClose={guarded(onClose)}
        footer={<SubmitButton title={t('common:save')} />}
      >
        <ChoiceField
          name="weekday"
          label={t('weekday')}
          options={WEEKDAYS.map(day => ({ value: day, label: t(`days.${day}`) }))}
        />
        <TimeRangeFields />
        <ChoiceField
          name="session_minutes"
          label={t('length')}
          options={SESSION_LENGTHS.map(count => ({ value: count, label: t('common:minutes', { count }) }))}
        />
        <TextField name="price_minor" label={t('price')} ltr inputMode="decimal" />
        <PickerField name="currency" label={t('currency')} options={CURRENCIES} />
        {question}
      </Sheet>
    </FormikProvider>
  );
}
