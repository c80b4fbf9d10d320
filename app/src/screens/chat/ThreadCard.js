import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnsentMessages } from '@api/services/chat';
import { Avatar, Badge, Card, Hint, Icon, Row, Stack, Text } from '@components/ui';
import { UnreadCount } from '@components/UnreadCount';
import { colors, space } from '@theme';
import { kindOf } from './Attachment';
import { DeliveryMark, deliveryOf } from './DeliveryMark';
import { inReadingOrder } from './reading-order';

export function ThreadCard({ thread, when }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const unsent = useUnsentMessages(thread.id);
  const message = unsent.at(-1)?.payload ?? thread.last_message;
  const delivery = unsent[0]?.status ?? (message && deliveryOf(message, thread));
  const attached = message?.attachment_path && kindOf(message);
  const preview = message ? inReadingOrder(message.body).text || t(attached.name) : t('noMessages');
  const unread = thread.provider_unread;

  return (
    <Card onPress={() => navigation.navigate('Chat', { threadId: thread.id })}>
      <Row>
        <Avatar name={thread.patient_name} />
        <Stack grow gap="none">
          <Row wrap spread gap="none" style={styles.heading}>
            <Text variant="strong" own numberOfLines={2} style={styles.name}>
              {thread.patient_name}
            </Text>
            <Text variant="caption" color={unread > 0 ? colors.teal : colors.secondary}>
              {when}
            </Text>
          </Row>
          <Row gap="xs">
            {delivery && delivery !== 'failed' && (
              <DeliveryMark delivery={delivery} color={colors.secondary} />
            )}
            {attached && <Icon name={attached.icon} size={16} color={colors.secondary} />}
            <Stack grow>
              <Hint own numberOfLines={1} color={unread > 0 ? colors.ink : colors.secondary}>
                {preview}
              </Hint>
            </Stack>
            {delivery === 'failed' && <Badge tone="danger" text={t('notSent')} />}
            {unread > 0 && (
              <View role="img" aria-label={t('unread', { count: unread })}>
                <UnreadCount count={unread} />
              </View>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { columnGap: space.sm }, name: { flexShrink: 1 } });
