import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@components/ui';

/** Names the diagnosis, if it is wrong, and the wrong fields of the first line that has any. */
function fieldsToComplete({ values, errors }, t) {
  const listOf = names => names.filter(Boolean).join(t('comma'));
  const index = values.items.findIndex((line, at) => errors.items?.[at]);
  const inLine = listOf(Object.keys(errors.items?.[index] ?? {}).map(field => t(`fields.${field}`)));
  return listOf([
    errors.diagnosis && t('fields.diagnosis'),
    inLine && values.items.length > 1 ? `${t('medicine', { number: index + 1 })} (${inLine})` : inLine,
  ]);
}

/** A refused review names the fields to see to, since they may have scrolled out of sight. */
export function ReviewButton() {
  const { t } = useTranslation('prescriptions');
  const form = useFormikContext();
  const { status: failure, submitCount, isSubmitting, submitForm } = form;
  const fields = submitCount > 0 && fieldsToComplete(form, t);
  const message = fields ? t('toComplete', { fields }) : failure?.message;
  const title = t(failure?.isTemporary ? 'common:retry' : 'review');
  return useMemo(
    () => (
      <>
        {Boolean(message) && <Notice tone="danger" text={message} />}
        <Button title={title} busy={isSubmitting} onPress={submitForm} />
      </>
    ),
    [message, title, isSubmitting, submitForm],
  );
}
