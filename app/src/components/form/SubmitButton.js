import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { generalRefusals } from '#rules/general-refusals.js';
import { Button, Notice, Stack } from '../ui';

/** Sends the form, and says above itself why it was not accepted. After a timeout it reads Retry. */
export function SubmitButton({ title, ...button }) {
  const { t, i18n } = useTranslation();
  const { status: failure, submitCount, isValid, isSubmitting, submitForm } = useFormikContext();
  const invalid = submitCount > 0 && !isValid && generalRefusals.invalid_input().textIn(i18n.language);
  // The server's reason is repeated here, since its field may have scrolled out of sight.
  const message = failure?.fields ? failure.message : invalid || failure?.message;

  return (
    <Stack gap="sm">
      {Boolean(message) && !isSubmitting && <Notice tone="danger" text={message} />}
      <Button
        title={failure?.isTemporary ? t('retry') : title}
        busy={isSubmitting}
        onPress={submitForm}
        {...button}
      />
    </Stack>
  );
}
