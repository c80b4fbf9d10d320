import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@components/ui';
import { useDirection } from '@hooks/useDirection';
import { useFormats } from '@hooks/useFormats';
import { colors, radius, space } from '@theme';
import { Attachment } from './Attachment';
import { DeliveryMark } from './DeliveryMark';
import { inReadingOrder } from './reading-order';

/** `delivery` is null for the patient's messages. */
export function Bubble({ message, delivery }) {
  const { t } = useTranslation('chat');
  const formats = useFormats();
  const { text, direction } = inReadingOrder(message.body);
  const align = direction === useDirection() ? 'start' : 'end';
  const look = delivery === 'failed' ? LOOKS.failed : LOOKS[delivery ? 'own' : 'received'];

  return (
    <View testID="bubble" style={[styles.bubble, delivery ? styles.atEnd : styles.atStart, look.box]}>
      {Boolean(message.attachment_path) && <Attachment of={message} style={styles.attachment} />}
      {Boolean(text) && (
        <Text testID="message-text" own selectable align={align} color={look.text}>
          {text}
        </Text>
      )}
      {delivery !== 'failed' && (
        <Row gap="xs" style={styles.foot}>
          <Text variant="caption" color={look.foot}>
            {delivery === 'sending' ? t('delivery.sending') : formats.time(message.sent_at)}
          </Text>
          {delivery && <DeliveryMark delivery={delivery} color={look.foot} />}
        </Row>
      )}
    </View>
  );
}

const lookOf = (fill, edge, text, foot) => ({
  box: { backgroundColor: fill, borderColor: edge },
  text,
  foot,
});

const LOOKS = {
  own: lookOf(colors.teal, colors.teal, colors.onFill, colors.onFill),
  received: lookOf(colors.card, colors.border, colors.ink, colors.secondary),
  failed: lookOf(colors.card, colors.danger, colors.ink),
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: 2,
    marginTop: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  atEnd: { alignSelf: 'flex-end', borderBottomEndRadius: space.xs },
  atStart: { alignSelf: 'flex-start', borderBottomStartRadius: space.xs },
  attachment: { marginVertical: space.xs },
  foot: { alignSelf: 'flex-end' },
});
