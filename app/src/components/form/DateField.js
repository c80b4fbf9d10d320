import { useTranslation } from 'react-i18next';
import { DateTimeInput } from '@device/DateTimeInput';
import { useFormats } from '@hooks/useFormats';
import { colors } from '@theme';
import { Icon, inputBox, Stack, Text } from '../ui';
import { FieldFrame, useFormField } from './FieldFrame';

/** Holds YYYY-MM-DD, or HH:mm with `mode="time"`. */
export function DateField({ name, mode = 'date', ...frame }) {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  const { value, error, setValue } = useFormField(name);
  const show = mode === 'date' ? formats.on : formats.clock;

  return (
    <FieldFrame {...frame} error={error}>
      <DateTimeInput
        mode={mode}
        label={frame.label}
        language={i18n.language}
        value={value}
        onChange={setValue}
        style={inputBox}
      >
        <Stack grow>
          <Text color={value ? colors.ink : colors.secondary}>{value ? show(value) : t('choose')}</Text>
        </Stack>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'clock-outline'} color={colors.secondary} />
      </DateTimeInput>
    </FieldFrame>
  );
}
