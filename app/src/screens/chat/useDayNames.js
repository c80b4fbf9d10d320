import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { addDays, dateIn, MINUTE } from '#rules/time.js';

/** Names days in the provider's zone, as near or far as they are from today. */
export function useDayNames() {
  const { t } = useTranslation('chat');
  const formats = useFormats();
  const today = dateIn(useNow(MINUTE), formats.zone);

  return useMemo(() => {
    const dateOf = instant => dateIn(instant, formats.zone);
    function name(date, pattern = 'dddd, D MMMM') {
      if (date === today) return t('today');
      if (date === addDays(today, -1)) return t('yesterday');
      return formats.on(date, date.slice(0, 4) === today.slice(0, 4) ? pattern : undefined);
    }
    const brief = instant =>
      dateOf(instant) === today ? formats.time(instant) : name(dateOf(instant), 'D MMM');
    return { today, dateOf, name, brief };
  }, [t, formats, today]);
}
