import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Row, Stack, Text } from '@components/ui';
import { StreamView } from '@device/webrtc';
import { colors, radius, space } from '@theme';

const Tag = ({ icon, text }) => (
  <Row gap="xs" style={styles.tag}>
    <Icon name={icon} size={16} color={colors.onFill} />
    <Text variant="caption" color={colors.onFill} style={styles.tagText}>
      {text}
    </Text>
  </Row>
);

function OwnTile({ call: { localStream, cameraOn, muted } }) {
  const { t } = useTranslation('call');
  return (
    <View style={styles.ownTile}>
      <View style={[styles.ownPicture, styles.centred]}>
        {localStream && cameraOn ? (
          <StreamView own stream={localStream} label={t('ownPicture')} />
        ) : (
          <Icon name={cameraOn ? 'account' : 'video-off'} color={colors.onCallMuted} />
        )}
      </View>
      <Text variant="caption" color={colors.onCallMuted} align="center">
        {t(muted ? 'youMuted' : 'you')}
      </Text>
    </View>
  );
}

/** The patient's picture, or a placeholder where none comes, with your own in a corner. */
export function CallStage({ call, patientName }) {
  const { t } = useTranslation('call');
  const { remoteStream, linking, patientMuted, patientCameraOff } = call;
  const pictured = remoteStream?.getVideoTracks().length > 0 && !linking && !patientCameraOff;
  const sendsNothing = call.phase === 'together' && call.localStream && !remoteStream && !linking;
  return (
    <View style={styles.stage}>
      {/* It stays under the placeholder, where it still plays the sound. */}
      {remoteStream && <StreamView stream={remoteStream} label={t('patientPicture')} />}
      {!pictured && (
        <View style={[StyleSheet.absoluteFill, styles.placeholder, styles.centred]}>
          <Avatar name={patientName} size={96} />
        </View>
      )}
      <Stack gap="xs" role="status" style={styles.tags}>
        {sendsNothing && <Tag icon="video-off" text={t('noMedia')} />}
        {patientCameraOff && <Tag icon="video-off" text={t('patientCameraOff')} />}
        {patientMuted && <Tag icon="microphone-off" text={t('patientMuted')} />}
      </Stack>
      <OwnTile call={call} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', borderRadius: radius.xxl, backgroundColor: colors.callTile },
  placeholder: { backgroundColor: colors.callTile },
  centred: { alignItems: 'center', justifyContent: 'center' },
  tags: { position: 'absolute', bottom: space.md, start: space.md, end: space.md, alignItems: 'center' },
  tag: {
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.callPage,
  },
  tagText: { flexShrink: 1 },
  ownTile: {
    position: 'absolute',
    top: space.md,
    end: space.md,
    width: 96,
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.callPage,
  },
  ownPicture: { height: 112, overflow: 'hidden', borderRadius: radius.md },
});
