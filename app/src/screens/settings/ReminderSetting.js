import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ListRow, Notice, Tappable } from '@components/ui';
import { showPermissionSettings } from '@device/call-permissions';
import { askToNotify } from '@device/notifications';
import { usePreferences } from '@store/preferences';
import { colors, radius, space } from '@theme';

// Drawn, so that the whole row is the control and the knob follows a live change of direction.
const Knob = ({ on }) => (
  <View style={[styles.track, on && styles.trackOn]}>
    <View style={styles.knob} />
  </View>
);

export function ReminderSetting() {
  const { t } = useTranslation('settings', { keyPrefix: 'reminders' });
  const on = usePreferences(preferences => preferences.reminders);
  const [denied, setDenied] = useState(false);

  // The switch never stays on while the system holds notifications back.
  useEffect(() => {
    if (!on) return;
    askToNotify().then(allowed => {
      setDenied(!allowed);
      if (!allowed) usePreferences.setState({ reminders: false });
    });
  }, [on]);

  return (
    <Card title={t('section')}>
      <Tappable
        role="switch"
        aria-checked={on}
        label={t('title')}
        onPress={() => usePreferences.setState({ reminders: !on })}
      >
        <ListRow icon="bell-outline" title={t('title')} subtitle={t('hint')} trailing={<Knob on={on} />} />
      </Tappable>
      {denied && (
        <Notice tone="warning" title={t('denied')} text={t('deniedHint')}>
          {showPermissionSettings && (
            <Button compact variant="outlined" title={t('openSettings')} onPress={showPermissionSettings} />
          )}
        </Notice>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: space.xs,
    alignItems: 'flex-start',
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.teal },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.card },
});
