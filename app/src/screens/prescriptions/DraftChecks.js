import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@components/form/FieldFrame';
import { Card, Hint, Input, Notice, Stack } from '@components/ui';
import { MAX_LENGTHS } from '#rules/prescribing/schemas.js';
import { isolated } from '#rules/text.js';
import { WarningNotice } from './WarningNotice';

function Unchecked({ title, names }) {
  const { t } = useTranslation('prescriptions');
  return (
    names.length > 0 && (
      <Notice tone="warning" title={title} text={names.map(isolated).join(t('checks.comma'))} />
    )
  );
}

/** What the checks found, and what they could not cover. It never says that a prescription is safe. */
export function DraftChecks({ checks, answers }) {
  const { t } = useTranslation('prescriptions');
  return (
    <Card title={t('checks.title')}>
      {checks.warnings.map(warning => (
        <Stack key={warning.id} gap="sm">
          <WarningNotice {...warning} />
          {warning.serious && (
            <FieldFrame
              label={t('checks.reason')}
              error={answers.isMissing(warning.id) && t('checks.reasonNeeded')}
            >
              <Input
                label={t('checks.reason')}
                multiline
                maxLength={MAX_LENGTHS.reason}
                value={answers.reasonFor(warning.id)}
                invalid={answers.isMissing(warning.id)}
                onChangeText={reason => answers.setReason(warning.id, reason)}
              />
            </FieldFrame>
          )}
        </Stack>
      ))}
      <Unchecked title={t('checks.unchecked')} names={checks.unchecked} />
      <Unchecked title={t('checks.uncheckedDoses')} names={checks.unchecked_doses} />
      <Hint>{t('checks.scope')}</Hint>
      <Hint>{t('checks.unreviewed')}</Hint>
    </Card>
  );
}
