import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/ui';
import { ask } from '@store/overlays';

/** Asks first. `name` says which row it is on. */
export function RemoveButton({ name, question, consequence, onRemove }) {
  const { t } = useTranslation();
  async function confirm() {
    const body = `${name}\n${consequence}`;
    if (await ask({ title: question, body, confirm: t('remove'), danger: true })) await onRemove();
  }
  return <IconButton icon="trash-can-outline" label={`${t('remove')}: ${name}`} onPress={confirm} />;
}
