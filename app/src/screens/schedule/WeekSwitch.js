import { useTranslation } from 'react-i18next';
import { Hint, IconButton, Row, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { addDays } from '#rules/time.js';

export function WeekSwitch({ sunday, weeksAhead, onChange }) {
  const { t } = useTranslation('schedule');
  const formats = useFormats();
  return (
    <Row gap="sm">
      <Stack grow gap="none">
        <Text variant="strong" role="heading">
          {`${formats.on(sunday, 'D MMM')} – ${formats.on(addDays(sunday, 6))}`}
        </Text>
        <Hint>{formats.zone}</Hint>
      </Stack>
      {weeksAhead !== 0 && (
        <IconButton variant="plain" icon="calendar-today" label={t('thisWeek')} onPress={() => onChange(0)} />
      )}
      <IconButton
        variant="tinted"
        icon="chevron-left"
        label={t('previousWeek')}
        onPress={() => onChange(weeksAhead - 1)}
      />
      <IconButton
        variant="tinted"
        icon="chevron-right"
        label={t('nextWeek')}
        onPress={() => onChange(weeksAhead + 1)}
      />
    </Row>
  );
}
