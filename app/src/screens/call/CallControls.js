import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Tappable, Text } from '@components/ui';
import { chooseEarpiece } from '@device/call-audio';
import { colors, radius, space } from '@theme';

/** A `lit` control is white, to show that the call is not as it began. */
const RoundControl = ({ icon, label, lit, fill = lit ? colors.onFill : colors.callTile, ...props }) => (
  <Tappable label={label} style={styles.control} {...props}>
    <View style={[styles.disc, { backgroundColor: fill }]}>
      <Icon name={icon} size={26} color={lit ? colors.callPage : colors.onFill} />
    </View>
    <Text variant="caption" color={colors.onCallMuted} align="center">
      {label}
    </Text>
  </Tappable>
);

function SoundRoute({ disabled }) {
  const { t } = useTranslation('call');
  const [earpiece, setEarpiece] = useState(false);
  function toggle() {
    chooseEarpiece(!earpiece);
    setEarpiece(!earpiece);
  }
  return (
    <RoundControl
      icon={earpiece ? 'phone-in-talk' : 'volume-high'}
      label={t(earpiece ? 'toSpeaker' : 'toEarpiece')}
      lit={earpiece}
      disabled={disabled}
      onPress={toggle}
    />
  );
}

export function CallControls({ call: { phase, muted, cameraOn, media }, withCamera, onEnd }) {
  const { t } = useTranslation('call');
  const ending = phase === 'ending';
  return (
    <Row gap="xs" style={styles.controls}>
      <RoundControl
        icon={muted ? 'microphone-off' : 'microphone'}
        label={t(muted ? 'unmute' : 'mute')}
        lit={muted}
        disabled={ending}
        onPress={() => media.mute(!muted)}
      />
      <RoundControl
        icon={cameraOn ? 'video' : 'video-off'}
        label={t(cameraOn ? 'cameraOff' : 'cameraOn')}
        lit={withCamera && !cameraOn}
        disabled={ending || !withCamera}
        onPress={() => media.camera(!cameraOn)}
      />
      {chooseEarpiece && <SoundRoute disabled={ending} />}
      <RoundControl
        icon="phone-hangup"
        fill={colors.danger}
        label={t('end')}
        disabled={ending}
        onPress={onEnd}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'center', alignItems: 'flex-start' },
  control: { flex: 1, maxWidth: 110, alignItems: 'center', gap: space.xs },
  disc: { padding: space.lg, borderRadius: radius.pill },
});
