import { useTranslation } from 'react-i18next';
import { Fact, Text } from '@components/ui';
import { RiskBadge } from './Risk';

/** What a note says, or an addendum, which has only text. */
export function NoteContents({ entry }) {
  const { t } = useTranslation('notes');
  return (
    <>
      {entry.risk && (
        <>
          <Fact label={t('risk')}>
            <RiskBadge risk={entry.risk} />
          </Fact>
          <Fact label={t('moodScale')} value={entry.mood ?? t('notRated')} />
        </>
      )}
      <Text own selectable>
        {entry.text}
      </Text>
    </>
  );
}
