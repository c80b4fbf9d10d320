import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useBalances,
  useBankAccount,
  useEarnings,
  useLedgerEntries,
  usePayouts,
} from '@api/services/finances';
import { Chips, ListPage, Loaded, Segments, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useProvider } from '@store/account';
import { colors } from '@theme';
import { currencyOfCountry } from '#rules/money/currencies.js';
import { BalanceSummary } from './BalanceSummary';
import { BankAccountLink } from './BankAccountLink';
import { EarningsCard } from './EarningsCard';
import { EntryStory } from './EntryStory';
import { LedgerFilters } from './LedgerFilters';
import { LedgerLine } from './LedgerLine';
import { PayoutLine } from './PayoutLine';

const NOTHING_YET = { available_minor: 0, pending_minor: 0, in_transit_minor: 0 };
const LIST_ICONS = { transactions: 'receipt-text-outline', payouts: 'bank-transfer-out' };

export function FinancesTab() {
  const { t } = useTranslation('finances');
  const formats = useFormats();
  const homeCurrency = currencyOfCountry(useProvider()?.licence_country) ?? 'USD';
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const [list, setList] = useState('transactions');
  const [kind, setKind] = useState();
  const [month, setMonth] = useState();
  const [openEntry, setOpenEntry] = useState(null);
  const balances = useBalances();
  const bankAccount = useBankAccount();
  const payouts = usePayouts();

  const held = balances.data ?? [];
  const balance = held.find(({ currency }) => currency === (chosenCurrency ?? homeCurrency)) ??
    held[0] ?? { ...NOTHING_YET, currency: homeCurrency };
  const earnings = useEarnings(balance.currency);
  const entries = useLedgerEntries({ kind, month, currency: held.length > 1 ? balance.currency : undefined });

  function showMonth(chosen) {
    setMonth(chosen);
    setList('transactions');
  }

  const header = (
    <Stack>
      {held.length > 1 && (
        <Chips
          label={t('currency')}
          options={held.map(({ currency }) => ({ value: currency, label: currency }))}
          value={balance.currency}
          onChange={setChosenCurrency}
        />
      )}
      <Loaded query={balances} rows={1} height={220}>
        {() => <BalanceSummary balance={balance} />}
      </Loaded>
      {bankAccount.data !== undefined && <BankAccountLink account={bankAccount.data} />}
      <EarningsCard
        earnings={earnings}
        currency={balance.currency}
        chosenMonth={month}
        onMonthChange={showMonth}
      />
      <Segments
        label={t('history')}
        options={Object.keys(LIST_ICONS).map(value => ({ value, label: t(`${value}.title`) }))}
        value={list}
        onChange={setList}
      />
      {list === 'transactions' && (
        <LedgerFilters kind={kind} month={month} onKindChange={setKind} onMonthChange={setMonth} />
      )}
    </Stack>
  );

  function renderEntry(entry, index) {
    const day = formats.date(entry.created_at);
    const opensDay = index === 0 || day !== formats.date(entries.data[index - 1].created_at);
    return (
      <Stack gap="sm">
        {opensDay && (
          <Text variant="label" role="heading" color={colors.secondary}>
            {day}
          </Text>
        )}
        <LedgerLine entry={entry} onPress={() => setOpenEntry(entry)} />
      </Stack>
    );
  }
  const renderPayout = payout => <PayoutLine payout={payout} />;
  const wording = list === 'transactions' && (kind || month) ? 'filter' : list;

  return (
    <>
      <ListPage
        query={list === 'payouts' ? payouts : entries}
        refreshes={[balances, earnings, bankAccount]}
        header={header}
        empty={{ icon: LIST_ICONS[list], title: t(`${wording}.none`), hint: t(`${wording}.noneHint`) }}
        renderItem={list === 'payouts' ? renderPayout : renderEntry}
      />
      {openEntry && <EntryStory entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </>
  );
}
