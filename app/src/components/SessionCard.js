import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { useProvider } from '@store/account';
import { useOnline } from '@store/connection';
import { colors, radius, space } from '@theme';
import { isPractising } from '#rules/accounts/licence.js';
import { isUnfinished, joinOpensAt, needsAction, whyNotJoin } from '#rules/sessions/moves.js';
import { Badge, Button, Card, Hint, Icon, Row, Stack, Tappable, Text } from './ui';

const STATUS_TONES = {
  booked: 'info',
  in_progress: 'warning',
  completed: 'success',
  cancelled: 'neutral',
  no_show: 'danger',
};

export function SessionStatus({ session }) {
  const { t } = useTranslation('sessions');
  return <Badge tone={STATUS_TONES[session.status]} text={t(`status.${session.status}`)} />;
}

/** Enables itself when joining opens, and goes away once the session can no longer be joined. */
export function JoinButton({ session, compact }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const formats = useFormats();
  const provider = useProvider();
  const now = useNow();
  const online = useOnline();
  if (!isPractising(provider) || !isUnfinished(session) || needsAction(session, now)) return null;

  const early = whyNotJoin(session, now) !== null;
  const opensAt = joinOpensAt(session);
  const opensToday = formats.date(opensAt) === formats.date(now);
  return (
    <Stack gap="xs">
      <Button
        compact={compact}
        icon="video-outline"
        title={t('join')}
        disabled={early || !online}
        onPress={() => navigation.navigate('Call', { sessionId: session.id })}
      />
      {early && (
        <Hint align="center">
          {t('joinOpens', { time: opensToday ? formats.time(opensAt) : formats.dateTime(opensAt) })}
        </Hint>
      )}
      {!early && !online && <Hint align="center">{t('joinOffline')}</Hint>}
    </Stack>
  );
}

/** `dated` is for lists that span more than one day. */
export function SessionCard({ session, dated = false }) {
  const navigation = useNavigation();
  const formats = useFormats();
  return (
    <Card>
      <Tappable onPress={() => navigation.navigate('Session', { sessionId: session.id })}>
        <Row>
          <View style={styles.time}>
            <Text variant="heading" color={colors.tealDeep}>
              {formats.at(session.starts_at, 'h:mm')}
            </Text>
            <Text variant="caption" color={colors.tealDeep}>
              {formats.at(session.starts_at, 'A')}
            </Text>
          </View>
          <Stack grow gap="xs">
            <Text variant="strong" own>
              {session.patient_name}
            </Text>
            {dated && <Hint>{formats.day(session.starts_at)}</Hint>}
            <SessionStatus session={session} />
          </Stack>
          <Icon name="chevron-right" color={colors.secondary} />
        </Row>
      </Tappable>
      <JoinButton compact session={session} />
    </Card>
  );
}

const styles = StyleSheet.create({
  time: {
    minWidth: 68,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
});
