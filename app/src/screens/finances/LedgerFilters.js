import { useTranslation } from 'react-i18next';
import { Button, Chips, Row, Stack } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { LEDGER_KINDS } from '#rules/money/ledger.js';

export function LedgerFilters({ kind, month, onKindChange, onMonthChange }) {
  const { t } = useTranslation('finances');
  const formats = useFormats();
  const options = ['all', ...LEDGER_KINDS].map(value => ({ value, label: t(`filter.kind.${value}`) }));
  return (
    <Stack gap="sm">
      <Chips
        label={t('filter.title')}
        options={options}
        value={kind ?? 'all'}
        onChange={value => onKindChange(value === 'all' ? undefined : value)}
      />
      {month && (
        <Row>
          <Button
            compact
            variant="tinted"
            icon="close"
            title={formats.on(month, 'MMMM YYYY')}
            label={t('filter.clearMonth', { month: formats.on(month, 'MMMM YYYY') })}
            onPress={() => onMonthChange(undefined)}
          />
        </Row>
      )}
    </Stack>
  );
}
