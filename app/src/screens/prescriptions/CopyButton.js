import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui';

const WAYS = {
  renew: { link: 'renews_id', icon: 'autorenew' },
  replace: { link: 'replaces_id', icon: 'swap-horizontal' },
};

/** Opens a copy of a signed prescription, `to` renew or replace it. */
export function CopyButton({ to, prescription, ...button }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const { link, icon } = WAYS[to];
  const params = { patientId: prescription.patient_id, origin: { [link]: prescription.id } };
  return (
    <Button
      variant="outlined"
      icon={icon}
      title={t(`${to}.action`)}
      onPress={() => navigation.push('PrescriptionEditor', params)}
      {...button}
    />
  );
}
