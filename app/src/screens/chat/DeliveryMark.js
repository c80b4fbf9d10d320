import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@components/ui';

const ICONS = { sending: 'clock-outline', sent: 'check', read: 'check-all' };

/** How far a stored message has come, or null for one of the patient's. */
export function deliveryOf(message, thread) {
  if (message.sender_role === 'patient') return null;
  return message.seq <= thread.patient_read_seq ? 'read' : 'sent';
}

export function DeliveryMark({ delivery, color }) {
  const { t } = useTranslation('chat');
  return (
    <View accessible role="img" aria-label={t(`delivery.${delivery}`)}>
      <Icon name={ICONS[delivery]} size={16} color={color} />
    </View>
  );
}
