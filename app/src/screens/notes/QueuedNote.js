import { useTranslation } from 'react-i18next';
import { retry } from '@api/outbox';
import { Button, Card, Notice } from '@components/ui';
import { useOnline } from '@store/connection';
import { NoteContents } from './NoteContents';
import { reopenAsDraft } from './useNoteDraft';

/** A note or an addendum that the server does not have. `overtaken` means that the session has a note already. */
export function QueuedNote({ item, overtaken }) {
  const { t } = useTranslation('notes');
  const online = useOnline();
  return (
    <Card>
      {item.status === 'failed' ? (
        <>
          <Notice tone="danger" title={t('failed')} text={item.failure.message} />
          {!item.failure.refused && <Button title={t('common:retry')} onPress={() => retry(item.id)} />}
          <Button
            variant="outlined"
            title={t(overtaken ? 'reopenAsAddendum' : 'reopen')}
            onPress={() => reopenAsDraft(item)}
          />
        </>
      ) : (
        <Notice
          icon="clock-outline"
          title={t(online ? 'sending' : 'queued')}
          text={!online && t('queuedHint')}
        />
      )}
      <NoteContents entry={item.payload.request} />
    </Card>
  );
}
