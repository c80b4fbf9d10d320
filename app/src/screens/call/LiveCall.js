import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toFailure } from '@api/failure';
import { useSession, useSessionMove } from '@api/services/sessions';
import { Avatar, Icon, Row, Stack, Tappable, Text } from '@components/ui';
import { useProvider } from '@store/account';
import { ask, toast } from '@store/overlays';
import { colors, radius, space } from '@theme';
import { sessionRefusals } from '#rules/sessions/refusals.js';
import { TimeTogether } from './TimeTogether';
import { useLiveCall } from './useLiveCall';

const RoundControl = ({ icon, label, fill = colors.callTile, ...props }) => (
  <Tappable label={label} style={styles.control} {...props}>
    <View style={[styles.disc, { backgroundColor: fill }]}>
      <Icon name={icon} size={26} color={colors.onFill} />
    </View>
    <Text variant="caption" color={colors.onCallMuted} align="center">
      {label}
    </Text>
  </Tappable>
);

export function LiveCall({ sessionId, withCamera }) {
  const { t } = useTranslation('call');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const provider = useProvider();
  const session = useSession(sessionId);
  const ending = useSessionMove(sessionId, 'end');
  const { phase, muted, cameraOn, closed, failure, media } = useLiveCall(sessionId, withCamera);
  const [outcome, setOutcome] = useState(null);
  // Our own End also closes the room, but its reply is what says how the session stands.
  const over = Boolean(outcome || (!ending.isPending && !ending.isSuccess && (closed || failure)));

  async function end() {
    try {
      const { status } = await ending.mutateAsync();
      if (status === 'completed') toast(t('completed'));
      setOutcome(status === 'in_progress' ? 'tooShort' : 'ended');
    } catch {
      setOutcome('unconfirmed');
    }
    media.leave();
  }

  usePreventRemove(!over, async () => {
    if (
      await ask({
        title: t('leave.title'),
        body: t('leave.body'),
        confirm: t('end'),
        decline: t('leave.stay'),
        danger: true,
      })
    )
      end();
  });

  useEffect(() => {
    if (!over) return;
    const refusal = failure ?? (sessionRefusals[closed] && toFailure(sessionRefusals[closed]()));
    if (refusal) toast(refusal.message, 'danger');
    const callOutcome = outcome ?? (refusal || closed === 'ended' ? 'ended' : 'dropped');
    navigation.popTo('Session', { sessionId, callOutcome });
  }, [over, outcome, closed, failure, navigation, sessionId]);

  const name = session.data?.patient_name;
  return (
    <Stack
      grow
      style={[styles.page, { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg }]}
    >
      <StatusBar barStyle="light-content" />
      <TimeTogether query={session} running={phase === 'together'} />
      <Stack grow style={styles.remote}>
        {name && (
          <>
            <Avatar name={name} size={96} />
            <Text variant="title" color={colors.onFill} align="center" own>
              {name}
            </Text>
          </>
        )}
        <Text role="status" color={colors.onCallMuted} align="center">
          {t(`phase.${phase}`)}
        </Text>
        <Stack gap="xs" style={styles.local}>
          {cameraOn ? (
            <Avatar name={provider.full_name} />
          ) : (
            <Icon name="video-off" color={colors.onCallMuted} />
          )}
          <Text variant="caption" color={colors.onCallMuted} align="center">
            {t(muted ? 'youMuted' : 'you')}
          </Text>
        </Stack>
      </Stack>
      <Text variant="caption" color={colors.onCallMuted} align="center">
        {t('placeholder')}
      </Text>
      <Row style={styles.controls}>
        <RoundControl
          icon={muted ? 'microphone-off' : 'microphone'}
          label={t(muted ? 'unmute' : 'mute')}
          onPress={() => media.mute(!muted)}
        />
        <RoundControl
          icon={cameraOn ? 'video' : 'video-off'}
          label={t(cameraOn ? 'cameraOff' : 'cameraOn')}
          disabled={!withCamera}
          onPress={() => media.camera(!cameraOn)}
        />
        <RoundControl
          icon="phone-hangup"
          fill={colors.danger}
          label={t('end')}
          disabled={ending.isPending}
          onPress={end}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg, backgroundColor: colors.callPage },
  remote: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    borderRadius: radius.xxl,
    backgroundColor: colors.callTile,
  },
  local: {
    position: 'absolute',
    top: space.md,
    end: space.md,
    width: 88,
    minHeight: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.callPage,
  },
  controls: { justifyContent: 'center', alignItems: 'flex-start' },
  control: { flex: 1, maxWidth: 110, alignItems: 'center', gap: space.xs },
  disc: { padding: space.lg, borderRadius: radius.pill },
});
