import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { discard, retry } from '@api/outbox';
import { Button, Hint, Row } from '@components/ui';
import { colors, space } from '@theme';
import { Bubble } from './Bubble';
import { returnToDraft } from './message-draft';

/** It holds back the thread's later messages, so it can also be taken back into the composer. */
export function FailedMessage({ item }) {
  const { t } = useTranslation('chat');

  async function edit() {
    await returnToDraft(item.payload.thread_id, item.payload);
    await discard(item.id);
  }

  return (
    <>
      <Bubble message={item.payload} delivery="failed" />
      {item.failure.refused && (
        <Hint align="end" color={colors.danger}>
          {item.failure.message}
        </Hint>
      )}
      <Row wrap gap="xs" role="alert" style={styles.actions}>
        <Button compact variant="plain" title={t('edit')} onPress={edit} />
        <Button
          compact
          variant="danger"
          icon="refresh"
          title={t('delivery.failed')}
          onPress={() => retry(item.id)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end', marginTop: space.xs } });
