import { useTranslation } from 'react-i18next';
import { Screen } from '@components/Screen';
import { Card, Fact, Hint, Page, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { AddendumForm } from './AddendumForm';
import { RiskBadge, RiskReminder } from './Risk';

export function SubmittedNote({ note, patientName }) {
  const { t } = useTranslation('notes');
  const formats = useFormats();
  return (
    <Screen title={t('title')}>
      <Page narrow>
        <Text variant="title" own>
          {patientName}
        </Text>
        <RiskReminder risk={note.risk} />
        <Card>
          <Hint>{t('lockedAt', { time: formats.dateTime(note.submitted_at) })}</Hint>
          <Fact label={t('risk')}>
            <RiskBadge risk={note.risk} />
          </Fact>
          <Fact label={t('moodScale')} value={note.mood ?? t('notRated')} />
          <Text own selectable>
            {note.text}
          </Text>
        </Card>
        {note.addenda.map(addendum => (
          <Card key={addendum.id}>
            <Hint>{t('addendumAt', { time: formats.dateTime(addendum.created_at) })}</Hint>
            <Text own selectable>
              {addendum.text}
            </Text>
          </Card>
        ))}
        <AddendumForm note={note} />
      </Page>
    </Screen>
  );
}
