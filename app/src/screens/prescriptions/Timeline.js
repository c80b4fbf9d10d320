import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hint, Icon, Row, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { colors, space } from '@theme';
import { coursesOf } from '#rules/prescribing/courses.js';
import { isolated, leftToRight } from '#rules/text.js';
import { dateIn, HOUR } from '#rules/time.js';

const ICONS = {
  signed: 'draw-pen',
  signedAsRenewal: 'draw-pen',
  signedAsReplacement: 'draw-pen',
  renewed: 'autorenew',
  replaced: 'swap-horizontal',
  voided: 'cancel',
  ends: 'calendar-clock-outline',
  ended: 'calendar-check-outline',
};

function signingOf({ renews_id: renews, replaces_id: replaces }) {
  if (renews) return 'signedAsRenewal';
  return replaces ? 'signedAsReplacement' : 'signed';
}

/** Each event is `{kind, day, serial?}`, in order of date. */
function eventsOf(prescription, zone, today) {
  const { signed_at: signedAt, voided_at: voidedAt, successors, original_serial: original } = prescription;
  const lastDay = coursesOf(prescription, zone)
    .map(course => course.lastDay)
    .sort()
    .at(-1);
  const voidDay = voidedAt && dateIn(voidedAt, zone);
  return [
    { kind: signingOf(prescription), day: dateIn(signedAt, zone), serial: original },
    ...successors.map(next => ({
      kind: next.replaces ? 'replaced' : 'renewed',
      day: dateIn(next.signed_at, zone),
      serial: next.serial,
    })),
    voidDay && { kind: 'voided', day: voidDay },
    (!voidDay || lastDay < voidDay) && { kind: lastDay < today ? 'ended' : 'ends', day: lastDay },
  ]
    .filter(Boolean)
    .sort((one, other) => Date.parse(one.day) - Date.parse(other.day));
}

/** What has happened to a prescription since it was signed. */
export function Timeline({ prescription }) {
  const { t } = useTranslation('prescriptions');
  const formats = useFormats();
  const events = eventsOf(prescription, formats.zone, dateIn(useNow(HOUR), formats.zone));
  const name = isolated(prescription.provider_name);

  return (
    <Stack gap="none">
      {events.map(({ kind, day, serial }, at) => (
        <Row key={at} gap="sm" style={styles.event}>
          <View style={styles.rail}>
            <Icon name={ICONS[kind]} size={18} color={kind === 'voided' ? colors.danger : colors.teal} />
            {at < events.length - 1 && <View style={styles.thread} />}
          </View>
          <Stack grow style={at < events.length - 1 && styles.spaced}>
            <Row spread wrap gap="none" style={styles.words}>
              <Text variant="small" style={styles.what}>
                {t(`timeline.${kind}`, { name, serial: leftToRight(serial) })}
              </Text>
              <Hint>{formats.on(day)}</Hint>
            </Row>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  event: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.tintBorder },
  words: { columnGap: space.sm },
  what: { flexShrink: 1 },
  spaced: { paddingBottom: space.md },
});
