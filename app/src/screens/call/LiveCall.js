import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack, Text } from '@components/ui';
import { colors, space } from '@theme';
import { CallControls } from './CallControls';
import { CallStage } from './CallStage';
import { TimeTogether } from './TimeTogether';
import { useCallExit } from './useCallExit';
import { useLiveCall } from './useLiveCall';

export function LiveCall({ session, feed }) {
  const { t } = useTranslation('call');
  const insets = useSafeAreaInsets();
  const call = useLiveCall(session.id, feed);
  const end = useCallExit(session, call);
  const together = call.phase === 'together';

  return (
    <Stack
      grow
      style={[styles.page, { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.lg }]}
    >
      <StatusBar barStyle="light-content" />
      <Stack gap="none">
        <Text variant="strong" role="heading" color={colors.onFill} align="center" numberOfLines={1} own>
          {session.patient_name}
        </Text>
        <TimeTogether countedSeconds={session.together_seconds} running={together} />
        <Text variant="small" role="status" color={colors.onCallMuted} align="center">
          {t(`phase.${together && call.linking ? 'linking' : call.phase}`)}
        </Text>
      </Stack>
      <CallStage call={call} patientName={session.patient_name} />
      {feed === 'placeholder' && (
        <Text variant="caption" color={colors.onCallMuted} align="center">
          {t('placeholder')}
        </Text>
      )}
      <CallControls call={call} withCamera={feed === 'video'} onEnd={end} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.md, backgroundColor: colors.callPage },
});
