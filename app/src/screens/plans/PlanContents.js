import { useTranslation } from 'react-i18next';
import { Badge, Fact, Hint, ListRow, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';

export function PlanContents({ plan }) {
  const { t } = useTranslation('plans');
  const formats = useFormats();
  return (
    <Stack>
      {['diagnosis', 'interventions'].map(field => (
        <Stack key={field} gap="none">
          <Hint>{t(field)}</Hint>
          <Text own>{plan[field]}</Text>
        </Stack>
      ))}
      {plan.goals.map(goal => (
        <ListRow
          key={goal.id}
          own
          icon="flag-outline"
          title={goal.text}
          subtitle={formats.on(goal.target_date)}
          trailing={
            <Badge tone={goal.status === 'met' ? 'success' : 'neutral'} text={t(`statuses.${goal.status}`)} />
          }
        />
      ))}
      <Fact label={t('reviewDate')} value={formats.on(plan.review_date)} />
    </Stack>
  );
}
