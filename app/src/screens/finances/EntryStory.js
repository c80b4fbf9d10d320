import { useTranslation } from 'react-i18next';
import { usePayout, useSessionEntries } from '@api/services/finances';
import { Divider, Fact, Hint, Loaded, Sheet, Stack } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { titleKeyOf } from './entry-title';
import { PayoutTimeline } from './PayoutTimeline';

function PayoutStory({ entry }) {
  const { t } = useTranslation('finances');
  const formats = useFormats();
  const renderPayout = payout => (
    <>
      <Fact label={t('story.amount')} value={formats.money(payout.amount_minor, payout.currency)} />
      <PayoutTimeline payout={payout} />
    </>
  );
  return (
    <Loaded query={usePayout(entry.payout_id)} rows={2}>
      {renderPayout}
    </Loaded>
  );
}

function SessionStory({ entry }) {
  const { t } = useTranslation('finances');
  const formats = useFormats();
  const related = useSessionEntries(entry.session_id);
  const money = amountMinor => formats.money(amountMinor, entry.currency);

  function renderStory(entries) {
    const net = entries.reduce((sum, step) => sum + step.amount_minor, 0);
    const fee = entries.find(({ kind }) => kind === 'fee');
    return (
      <>
        {[...entries].reverse().map(step => (
          <Stack key={step.id} gap="none">
            <Fact label={t(titleKeyOf(step))} value={money(step.amount_minor)} />
            <Hint>{formats.dateTime(step.created_at)}</Hint>
          </Stack>
        ))}
        <Divider />
        <Fact label={t('story.net')} value={money(net)} />
        {fee && net > 0 && (
          <Fact label={t('story.availableFrom')} value={formats.dateTime(fee.available_at)} />
        )}
      </>
    );
  }

  return (
    <>
      {Boolean(entry.patient_name) && <Fact label={t('story.patient')} value={entry.patient_name} own />}
      <Fact label={t('story.time')} value={formats.dateTime(entry.session_starts_at)} />
      <Divider />
      <Loaded query={related} rows={2}>
        {renderStory}
      </Loaded>
    </>
  );
}

/** Everything that happened to the money of one session or payout. */
export function EntryStory({ entry, onClose }) {
  const { t } = useTranslation('finances');
  return (
    <Sheet title={t(entry.session_id ? 'story.session' : 'kind.payout')} onClose={onClose}>
      {entry.session_id ? <SessionStory entry={entry} /> : <PayoutStory entry={entry} />}
    </Sheet>
  );
}
