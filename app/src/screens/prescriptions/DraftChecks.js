import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@components/form';
import { Card, Hint, Input, Notice, Stack } from '@components/ui';
import { MAX_LENGTHS } from '#rules/prescribing/schemas.js';
import { isolated } from '#rules/text.js';
import { inTallMan } from './useLineWording';
import { WarningNotice } from './WarningNotice';

function Names({ names, ...notice }) {
  const { t } = useTranslation('prescriptions');
  const text = names.map(name => isolated(inTallMan(name))).join(t('comma'));
  return names.length > 0 && <Notice {...notice} text={text} />;
}

/** Each serious warning takes a reason. */
export function DraftWarnings({ warnings, answers }) {
  const { t } = useTranslation('prescriptions');
  return (
    <Card title={t('checks.warnings')}>
      {warnings.map(warning => (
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
    </Card>
  );
}

/** What the checks covered, and what they could not. It never says that a prescription is safe. */
export function DraftCoverage({ checks }) {
  const { t } = useTranslation('prescriptions');
  return (
    <Card title={t('checks.title')}>
      <Names tone="warning" title={t('checks.unchecked')} names={checks.unchecked} />
      <Names tone="warning" title={t('checks.uncheckedDoses')} names={checks.unchecked_doses} />
      <Names tone="neutral" title={t('checks.checked')} names={checks.checked} />
      <Hint>{t('checks.scope')}</Hint>
      <Hint>{t('checks.unreviewed')}</Hint>
    </Card>
  );
}
