import { useTranslation } from 'react-i18next';
import { useBlockRemoval } from '@api/services/schedule';
import { ListRow } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { dateIn, startOfDate, toMs } from '#rules/time.js';
import { RemoveButton } from './RemoveButton';

function nameOf({ starts_at: start, ends_at: end }, { zone, date, time, dateTime }) {
  const startsDay = instant => toMs(startOfDate(dateIn(instant, zone), zone)) === toMs(instant);
  const [firstDay, lastDay] = [date(start), date(toMs(end) - 1)];
  if (startsDay(start) && startsDay(end)) return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
  return `${dateTime(start)} – ${firstDay === lastDay ? time(end) : dateTime(end)}`;
}

export function BlockList({ blocks }) {
  const { t } = useTranslation('schedule');
  const formats = useFormats();
  const removal = useBlockRemoval();

  return blocks.map(block => {
    const name = nameOf(block, formats);
    return (
      <ListRow
        key={block.id}
        title={name}
        subtitle={block.reason}
        trailing={
          <RemoveButton
            name={name}
            question={t('removeBlock')}
            consequence={t('removeBlockHint')}
            onRemove={() => removal.mutateAsync(block.id)}
          />
        }
      />
    );
  });
}
