import { useTranslation } from 'react-i18next';
import { usePatient } from '@api/services/patients';
import { Fact } from '@components/ui';
import { withPhonesInOrder } from '#rules/sessions/phone-numbers.js';
import { leftToRight } from '#rules/text.js';

/** Whom to ring when a call drops or a patient is at risk. */
export function PatientContacts({ patientId }) {
  const { t } = useTranslation('patients');
  const patient = usePatient(patientId).data;
  return (
    <>
      {Boolean(patient?.phone) && (
        <Fact
          label={t(patient.phone_verified ? 'phone' : 'phoneUnverified')}
          value={leftToRight(patient.phone)}
        />
      )}
      {Boolean(patient?.emergency_contact) && (
        <Fact own label={t('emergencyContact')} value={withPhonesInOrder(patient.emergency_contact)} />
      )}
    </>
  );
}
