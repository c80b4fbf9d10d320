import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment-timezone';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Picks a `date` (YYYY-MM-DD) or a `time` (HH:mm). `children` shows the value. Neither has a zone, so the picker runs in UTC. */
export function DateTimeInput({ mode, value, onChange, label, language, style, children }) {
  const [open, setOpen] = useState(false);
  const shown = value ? moment.utc(value, PATTERNS[mode]) : moment().utc(true).startOf('hour');
  const commit = date => onChange(moment.utc(date).locale('en').format(PATTERNS[mode]));

  function toggle() {
    Keyboard.dismiss();
    // The iOS wheel reports only changes, so what it first shows has to count as chosen.
    if (!value && Platform.OS === 'ios') commit(shown);
    setOpen(!open);
  }

  function pick(event, date) {
    if (Platform.OS === 'android') setOpen(false);
    commit(date);
  }

  return (
    <View>
      <Pressable role="button" aria-label={label} aria-expanded={open} onPress={toggle} style={style}>
        {children}
      </Pressable>
      {open && (
        <DateTimePicker
          mode={mode}
          value={shown.toDate()}
          timeZoneName="UTC"
          locale={`${language}-u-ca-gregory-nu-latn`}
          themeVariant="light"
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </View>
  );
}
