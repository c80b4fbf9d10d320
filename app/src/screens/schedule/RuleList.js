import { useTranslation } from 'react-i18next';
import { useRuleRemoval } from '@api/services/schedule';
import { ListRow } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { RemoveButton } from './RemoveButton';

export function RuleList({ rules }) {
  const { t } = useTranslation('schedule');
  const formats = useFormats();
  const removal = useRuleRemoval();

  return rules.map(rule => {
    const name = `${t(`days.${rule.weekday}`)} ${formats.clock(rule.start_time)} – ${formats.clock(rule.end_time)}`;
    const length = t('common:minutes', { count: rule.session_minutes });
    return (
      <ListRow
        key={rule.id}
        title={name}
        subtitle={`${length} · ${formats.money(rule.price_minor, rule.currency)}`}
        trailing={
          <RemoveButton
            name={name}
            question={t('removeRule')}
            consequence={t('removeRuleHint')}
            onRemove={() => removal.mutateAsync(rule.id)}
          />
        }
      />
    );
  });
}
