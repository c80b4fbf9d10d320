import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useBlockAddition } from '@api/services/schedule';
import { ChoiceField, DateField, SubmitButton, TextField, useDiscardQuestion } from '@components/form';
import { Card, ListRow, Sheet } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useFormats } from '@hooks/useFormats';
import { toast } from '@store/overlays';
import { blockForm } from '#rules/schedule/forms.js';
import { TimeRangeFields } from './TimeRangeFields';

export function BlockSheet({ date, onClose }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const formats = useFormats();
  const addition = useBlockAddition();
  const [id] = useState(() => uuid());
  const form = useForm({
    schema: blockForm(formats.zone),
    initialValues: {
      id,
      starts_at: date,
      ends_at: date,
      all_day: true,
      start_time: '09:00',
      end_time: '17:00',
      reason: '',
    },
    async onSubmit(block) {
      await addition.mutateAsync(block);
      toast(t('blockAdded'));
      onClose();
    },
  });
  const { guarded, question } = useDiscardQuestion(form);

  function open(session) {
    onClose();
    navigation.navigate('Session', { sessionId: session.id });
  }

  const extents = [
    { value: true, label: t('wholeDays') },
    { value: false, label: t('setTimes') },
  ];
  return (
    <FormikProvider value={form}>
      <Sheet
        title={t('addBlock')}
        onClose={guarded(onClose)}
        footer={<SubmitButton title={t('common:save')} />}
      >
        {form.status?.sessions && (
          <Card tone="warning" title={t('inTheWay')}>
            {form.status.sessions.map(session => (
              <ListRow
                key={session.id}
                own
                title={session.patient_name}
                subtitle={formats.dateTime(session.starts_at)}
                onPress={guarded(() => open(session))}
              />
            ))}
          </Card>
        )}
        <DateField name="starts_at" label={t('firstDay')} />
        <DateField name="ends_at" label={t('lastDay')} />
        <ChoiceField name="all_day" label={t('extent')} options={extents} />
        {!form.values.all_day && <TimeRangeFields />}
        <TextField name="reason" label={t('reason')} optional />
        {question}
      </Sheet>
    </FormikProvider>
  );
}
