import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, Fact, Loaded, Stack } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { EarningsChart } from './EarningsChart';
import { StatementSheet } from './StatementSheet';

const PARTS = { fees_minor: 'fee', commission_minor: 'commission', refunds_minor: 'refund' };

/** `earnings` is the query of the last twelve months, oldest first. */
export function EarningsCard({ earnings, currency, chosenMonth, onMonthChange }) {
  const { t } = useTranslation('finances');
  const formats = useFormats();
  const [showsStatement, setShowsStatement] = useState(false);
  const money = amountMinor => formats.money(amountMinor, currency);
  const thisMonth = earnings.data?.at(-1).month;

  function renderYear(year) {
    const chosen = year.find(({ month }) => month === chosenMonth);
    const total = year.reduce((sum, month) => sum + month.net_minor, 0);
    const earned = year.some(month => Object.keys(PARTS).some(part => month[part] !== 0));
    return (
      <>
        {earned && <EarningsChart {...{ year, currency, chosenMonth, onMonthChange }} />}
        {chosen ? (
          <Stack gap="xs">
            {Object.entries(PARTS).map(([part, kind]) => (
              <Fact key={part} label={t(`filter.kind.${kind}`)} value={money(chosen[part])} />
            ))}
            <Divider />
            <Fact
              label={t('earnings.netOf', { month: formats.on(chosen.month, 'MMMM YYYY') })}
              value={money(chosen.net_minor)}
            />
          </Stack>
        ) : (
          <Stack gap="xs">
            <Fact label={t('earnings.thisMonth')} value={money(year.at(-1).net_minor)} />
            <Fact label={t('earnings.year')} value={money(total)} />
          </Stack>
        )}
      </>
    );
  }

  const statements = thisMonth && (
    <Button compact variant="tinted" title={t('statement.open')} onPress={() => setShowsStatement(true)} />
  );

  return (
    <Card title={t('earnings.title')} action={statements}>
      <Loaded query={earnings} rows={1} height={200}>
        {renderYear}
      </Loaded>
      {showsStatement && (
        <StatementSheet
          firstShown={chosenMonth ?? thisMonth}
          thisMonth={thisMonth}
          currency={currency}
          onClose={() => setShowsStatement(false)}
        />
      )}
    </Card>
  );
}
