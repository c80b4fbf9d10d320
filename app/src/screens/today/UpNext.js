import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Card, Row, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { colors } from '@theme';
import { MINUTE, toMs } from '#rules/time.js';

function countdown(t, minutes) {
  if (minutes <= 0) return t('started');
  if (minutes < 60) return t('inMinutes', { minutes });
  return t('inHours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export function UpNext({ session, now }) {
  const { t } = useTranslation('today');
  const formats = useFormats();
  return (
    <Card tone="info">
      <Badge tone="info" icon="clock-outline" text={t('next')} />
      <Text variant="headline" color={colors.tealDeep}>
        {countdown(t, Math.ceil((toMs(session.starts_at) - now) / MINUTE))}
      </Text>
      <Row>
        <Avatar name={session.patient_name} />
        <Stack grow gap="none">
          <Text variant="strong" own>
            {session.patient_name}
          </Text>
          <Text
            variant="small"
            color={colors.tealDeep}
          >{`${formats.time(session.starts_at)} – ${formats.time(session.ends_at)}`}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
