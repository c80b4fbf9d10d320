import { useTranslation } from 'react-i18next';
import { usePatient } from '@api/services/patients';
import { usePrescriptions } from '@api/services/prescriptions';
import { useSessionHistory } from '@api/services/sessions';
import { Screen } from '@components/Screen';
import { Avatar, Card, Fact, Hint, Loaded, Notice, Page, Row, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { PatientNotes } from '@screens/notes';
import { PatientPlans } from '@screens/plans';
import { CurrentMedicines, PatientPrescriptions } from '@screens/prescriptions';
import { withPhonesInOrder } from '#rules/sessions/phone-numbers.js';
import { leftToRight } from '#rules/text.js';
import { PatientSessions } from './PatientSessions';
import { useAgeAndSex } from './useAgeAndSex';

const SESSIONS_PER_PAGE = 5;

export function PatientRecord({ route }) {
  const { t } = useTranslation('patients');
  const formats = useFormats();
  const ageAndSex = useAgeAndSex();
  const query = usePatient(route.params.patientId);
  const history = useSessionHistory(route.params.patientId, SESSIONS_PER_PAGE);
  const prescriptions = usePrescriptions(route.params.patientId);
  const digits = value => (value ? leftToRight(value) : t('notRecorded'));

  return (
    <Screen title={t('title')}>
      <Page refreshes={[query, history, prescriptions]}>
        <Loaded query={query}>
          {patient => (
            <>
              <Row>
                <Avatar name={patient.full_name} size={60} />
                <Stack grow gap="none">
                  <Text variant="title" own>
                    {patient.full_name}
                  </Text>
                  <Hint>{ageAndSex(patient)}</Hint>
                </Stack>
              </Row>
              <Notice
                own
                tone={patient.allergies ? 'danger' : 'warning'}
                title={t('allergies')}
                text={patient.allergies || t('notRecorded')}
              />
              <CurrentMedicines patient={patient} />
              <PatientPrescriptions patient={patient} />
              <PatientPlans patient={patient} />
              <PatientNotes patient={patient} />
              <PatientSessions query={history} />
              <Card title={t('details')}>
                <Fact label={t('birthDate')} value={formats.on(patient.birth_date)} />
                <Fact
                  label={t(patient.phone && !patient.phone_verified ? 'phoneUnverified' : 'phone')}
                  value={digits(patient.phone)}
                />
                <Fact label={t('nationalId')} value={digits(patient.national_id)} />
                <Fact
                  own
                  label={t('emergencyContact')}
                  value={withPhonesInOrder(patient.emergency_contact || t('notRecorded'))}
                />
              </Card>
            </>
          )}
        </Loaded>
      </Page>
    </Screen>
  );
}
