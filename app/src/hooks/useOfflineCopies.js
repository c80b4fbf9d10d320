import { useRecentMessages, useThreads } from '@api/services/chat';
import { useBlocksFrom, useRules } from '@api/services/schedule';
import { useSessionsBetween } from '@api/services/sessions';
import { startOfWeek } from '#rules/schedule/week.js';
import { addDays, dateIn, MINUTE, startOfDate } from '#rules/time.js';
import { useFormats } from './useFormats';
import { useNow } from './useNow';

function useWeek(sunday, zone) {
  const from = startOfDate(sunday, zone);
  useBlocksFrom(from);
  useSessionsBetween(from, startOfDate(addDays(sunday, 7), zone));
}

/** Keeps fresh what must open offline, even on tabs that have not been visited. Tomorrow may be next week. */
export function useOfflineCopies() {
  const { zone } = useFormats();
  const sunday = startOfWeek(dateIn(useNow(MINUTE), zone));
  useRecentMessages(useThreads('').data);
  useRules();
  useWeek(sunday, zone);
  useWeek(addDays(sunday, 7), zone);
}
