import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { onRevisionSaved, readUnsent } from '@api/services/prescription-drafts';
import { toast } from '@store/overlays';
import { startFromSaved } from './starts';

/** The revision that the editor's text rests on. With nothing unsent, the editor follows other devices. */
export function useSavedRevision(start, history, onRestart) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const [revision, setRevision] = useState(start.revision);
  const saved = history?.find(({ id }) => id === start.id);

  useEffect(() => onRevisionSaved(start.id, setRevision), [start.id]);
  useEffect(() => {
    if (!saved || readUnsent(saved.id)) return;
    if (saved.status !== 'draft') navigation.replace('Prescription', { prescriptionId: saved.id });
    else if (saved.revision > revision) {
      toast(t('saving.followed'), 'info');
      onRestart(startFromSaved(saved));
    }
  }, [saved, revision, navigation, onRestart, t]);

  return revision;
}
