import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocksFrom, useRules } from '@api/services/schedule';
import { useSessionsBetween } from '@api/services/sessions';
import { Button, Card, Columns, Loaded, Page } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { layOutWeek, startOfWeek } from '#rules/schedule/week.js';
import { addDays, dateIn, MINUTE, startOfDate } from '#rules/time.js';
import { BlockList } from './BlockList';
import { BlockSheet } from './BlockSheet';
import { RuleList } from './RuleList';
import { RuleSheet } from './RuleSheet';
import { WeekGrid } from './WeekGrid';
import { WeekSwitch } from './WeekSwitch';

export function ScheduleTab() {
  const { t } = useTranslation('schedule');
  const { zone } = useFormats();
  const today = dateIn(useNow(MINUTE), zone);
  const [weeksAhead, setWeeksAhead] = useState(0);
  const [adding, setAdding] = useState(null);

  const sunday = addDays(startOfWeek(today), weeksAhead * 7);
  const from = startOfDate(sunday, zone);
  const rules = useRules();
  const blocks = useBlocksFrom(from);
  const sessions = useSessionsBetween(from, startOfDate(addDays(sunday, 7), zone));
  const queries = [rules, blocks, sessions];
  const awaited =
    queries.find(query => query.isLoadingError) ?? queries.find(query => !query.data) ?? sessions;

  const renderWeek = () => (
    <WeekGrid
      today={today}
      days={layOutWeek({ sunday, zone, rules: rules.data, blocks: blocks.data, sessions: sessions.data })}
    />
  );
  const close = () => setAdding(null);

  return (
    <Page refreshes={queries}>
      <Columns gap="sm">
        <Button compact icon="plus" title={t('addRule')} onPress={() => setAdding('rule')} />

        <Button
          compact
          variant="outlined"
          icon="calendar-remove-outline"
          title={t('addBlock')}
          onPress={() => setAdding('block')}
        />
      </Columns>
      <WeekSwitch sunday={sunday} weeksAhead={weeksAhead} onChange={setWeeksAhead} />
      <Loaded
        query={{ ...awaited, refetch: () => Promise.all(queries.map(query => query.refetch())) }}
        rows={1}
        height={320}
      >
        {renderWeek}
      </Loaded>
      {rules.data?.length > 0 && (
        <Card title={t('rules')}>
          <RuleList rules={rules.data} />
        </Card>
      )}
      {blocks.data?.length > 0 && (
        <Card title={t('blocks')}>
          <BlockList blocks={blocks.data} />
        </Card>
      )}
      {adding === 'rule' && <RuleSheet like={rules.data?.at(-1)} onClose={close} />}
      {adding === 'block' && <BlockSheet date={weeksAhead > 0 ? sunday : today} onClose={close} />}
    </Page>
  );
}
