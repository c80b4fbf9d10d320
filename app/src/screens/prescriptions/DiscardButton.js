import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { discardDraft } from '@api/services/prescription-drafts';
import { IconButton } from '@components/ui';
import { ask } from '@store/overlays';
import { dropReasons } from './useWarningAnswers';

export function DiscardButton({ draft }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();

  async function discard() {
    const question = {
      title: t('discard.title'),
      body: t('discard.body'),
      confirm: t('discard.confirm'),
      danger: true,
    };
    if (!(await ask(question))) return;
    await discardDraft(draft);
    await dropReasons(draft.id);
    navigation.goBack();
  }

  return <IconButton icon="trash-can-outline" label={t('discard.action')} onPress={discard} />;
}
