import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDraftDiscarding } from '@api/services/prescriptions';
import { IconButton } from '@components/ui';
import { ask } from '@store/overlays';

/** Deletes a draft after asking. With no `draftId` the server has nothing to delete. */
export function DiscardButton({ draftId, onDiscarded }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const discarding = useDraftDiscarding(draftId);

  async function discard() {
    const question = {
      title: t('discard.title'),
      body: t('discard.body'),
      confirm: t('discard.confirm'),
      danger: true,
    };
    if (!(await ask(question))) return;
    if (draftId) await discarding.mutateAsync();
    await onDiscarded?.();
    navigation.goBack();
  }

  return <IconButton icon="trash-can-outline" label={t('discard.action')} onPress={discard} />;
}
