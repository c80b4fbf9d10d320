import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQueuedNotes } from '@api/services/notes';
import { StatusStrip } from '@components/StatusStrip';
import { Button } from '@components/ui';

/** A queued note can fail hours after its screen was closed. */
export function FailedNoteBanner() {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const failed = useQueuedNotes().find(item => item.status === 'failed');
  return (
    failed && (
      <StatusStrip role="alert" tone="danger" text={t('failedBanner')}>
        <Button
          compact
          variant="plain"
          title={t('review')}
          onPress={() => navigation.navigate('Notes', failed.payload.visit)}
        />
      </StatusStrip>
    )
  );
}
