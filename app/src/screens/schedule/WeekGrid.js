import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Empty, Icon, Row, Stack, Tappable, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { colors, radius, size, space, tones } from '@theme';
import { hoursInUse } from '#rules/schedule/week.js';

// The shortest session, half an hour, is then tall enough for a thumb.
const HOUR_HEIGHT = 2 * size.touch;
const KINDS = ['open', 'booked', 'blocked'];

/** Unused hours are left out, so a minute lies as far down as the shown time before it. */
const depthOf = (minute, hours) =>
  hours.reduce((depth, hour) => depth + Math.min(Math.max(minute / 60 - hour, 0), 1) * HOUR_HEIGHT, 0);

function placeOf({ from, to }, hours) {
  const top = depthOf(from, hours);
  return { top, height: depthOf(to, hours) - top };
}

const Caption = props => (
  <Text variant="caption" align="center" color={colors.secondary} maxFontSizeMultiplier={1.2} {...props} />
);

function DayHeading({ date, isToday }) {
  const { t } = useTranslation('schedule');
  const formats = useFormats();
  const color = isToday ? colors.onFill : colors.ink;
  return (
    <Stack grow gap="none" style={[styles.heading, isToday && styles.booked]}>
      <Caption color={color} numberOfLines={1}>
        {t(`shortDays.${formats.on(date, 'd')}`)}
      </Caption>
      <Caption variant="strong" color={color}>
        {formats.on(date, 'D')}
      </Caption>
    </Stack>
  );
}

function DayColumn({ day, hours }) {
  const navigation = useNavigation();
  const formats = useFormats();
  return (
    <View style={styles.column}>
      {day.rules.map(rule => (
        <View key={rule.id} style={[styles.span, styles.open, placeOf(rule, hours)]} />
      ))}
      {day.blocks
        .filter(block => placeOf(block, hours).height > 0)
        .map(block => (
          <View key={block.id} style={[styles.span, styles.blocked, styles.centred, placeOf(block, hours)]}>
            <Icon name="cancel" size={16} color={tones.warning.text} />
          </View>
        ))}
      {day.sessions.map(session => (
        <Tappable
          key={session.id}
          label={`${formats.at(session.starts_at, 'h:mm')} ${session.patient_name}, ${formats.dateTime(session.starts_at)}`}
          style={[styles.span, styles.booked, styles.session, placeOf(session, hours)]}
          onPress={() => navigation.navigate('Session', { sessionId: session.id })}
        >
          <Caption color={colors.onFill}>{formats.at(session.starts_at, 'h:mm')}</Caption>
          <Caption color={colors.onFill} numberOfLines={1} own>
            {session.patient_name.split(' ')[0]}
          </Caption>
        </Tappable>
      ))}
    </View>
  );
}

export function WeekGrid({ days, today }) {
  const { t } = useTranslation('schedule');
  const formats = useFormats();
  const hours = hoursInUse(days);
  if (hours.length === 0) {
    return (
      <Card>
        <Empty icon="calendar-clock-outline" title={t('empty')} hint={t('emptyHint')} />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="none" style={styles.besideHours}>
        {days.map(({ date }) => (
          <DayHeading key={date} date={date} isToday={date === today} />
        ))}
      </Row>
      <View>
        {hours.map((hour, row) => (
          <View key={hour} style={[styles.hour, row > 0 && hours[row - 1] !== hour - 1 && styles.afterGap]}>
            <Caption style={styles.hourName}>
              {formats.on(`${today}T${String(hour).padStart(2, '0')}:00`, 'h[\n]A')}
            </Caption>
          </View>
        ))}
        <View style={[StyleSheet.absoluteFill, styles.columns, styles.besideHours]}>
          {days.map(day => (
            <DayColumn key={day.date} day={day} hours={hours} />
          ))}
        </View>
      </View>
      <Row wrap style={styles.besideHours}>
        {KINDS.map(kind => (
          <Row key={kind} gap="xs">
            <View style={[styles.swatch, styles[kind]]} />
            <Caption>{t(`legend.${kind}`)}</Caption>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.xs },
  besideHours: { paddingStart: space.xxxl },
  heading: { paddingVertical: space.xs, borderRadius: radius.md },
  hour: { height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: colors.border },
  afterGap: { borderTopWidth: 2, borderColor: colors.fieldBorder },
  hourName: { width: space.xxxl },
  columns: { flexDirection: 'row' },
  column: { flex: 1, borderStartWidth: 1, borderColor: colors.border },
  span: {
    position: 'absolute',
    start: 0,
    end: 0,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  session: { minWidth: 0, minHeight: 0, borderStartWidth: 0, borderEndWidth: 0, borderColor: colors.card },
  open: { backgroundColor: colors.tint, borderColor: colors.tealLight },
  booked: { backgroundColor: colors.teal, borderColor: colors.teal },
  blocked: { backgroundColor: tones.warning.fill, borderColor: tones.warning.edge },
  swatch: { width: space.md, height: space.md, borderWidth: 1, borderRadius: space.xs },
});
