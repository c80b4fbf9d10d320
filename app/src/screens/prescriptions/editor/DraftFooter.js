import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dropUnsent, keepTyping, readUnsent, useUnsent } from '@api/services/prescription-drafts';
import { Button, Hint, Icon, Notice, Row } from '@components/ui';
import { useOnline } from '@store/connection';
import { colors } from '@theme';
import { ReviewButton } from './ReviewButton';
import { startAnew } from './starts';

/** The draft was edited, signed or discarded on another device, after the typing here began. */
function Overtaken({ id, onRestart }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();

  async function keepAsCopy() {
    const copy = startAnew(readUnsent(id));
    keepTyping(copy, copy.values);
    await dropUnsent(id);
    onRestart(copy);
  }

  async function dropChanges() {
    await dropUnsent(id);
    navigation.goBack();
  }

  return (
    <>
      <Notice tone="warning" text={t('saving.overtaken')} />
      <Button title={t('saving.keepCopy')} onPress={keepAsCopy} />
      <Button variant="danger" title={t('saving.dropChanges')} onPress={dropChanges} />
    </>
  );
}

const ICONS = { automatic: 'cloud-outline', onDevice: 'cellphone-check', saved: 'cloud-check-outline' };

export function DraftFooter({ base, onRestart }) {
  const { t } = useTranslation('prescriptions');
  const online = useOnline();
  const unsent = useUnsent(base.id, draft => draft && (draft.overtaken ? 'overtaken' : 'onDevice'));
  const state = unsent ?? (base.revision ? 'saved' : 'automatic');

  if (state === 'overtaken') return <Overtaken id={base.id} onRestart={onRestart} />;
  return (
    <>
      <Row gap="xs">
        <Icon name={ICONS[state]} size={16} color={colors.secondary} />
        <Hint variant="caption">{t(`saving.${state}`)}</Hint>
      </Row>
      {online ? <ReviewButton /> : <Notice tone="warning" icon="wifi-off" text={t('sign.offline')} />}
    </>
  );
}
