import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrescriptions } from '@api/services/prescriptions';
import { Button, Card, Hint, ListRow, Loaded, ShowMore } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useProvider } from '@store/account';
import { mayPrescribe } from '#rules/accounts/licence.js';
import { isolated } from '#rules/text.js';
import { PrescriptionBadge } from './PrescriptionBadge';

export function PatientPrescriptions({ patient }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const formats = useFormats();
  const prescribes = mayPrescribe(useProvider());
  const query = usePrescriptions(patient.id);

  function renderRow({
    id,
    status,
    items,
    signed_at: signedAt,
    updated_at: updatedAt,
    provider_name: author,
  }) {
    const names = items.map(item => item.name).filter(Boolean);
    const screen = status === 'draft' && prescribes ? 'PrescriptionEditor' : 'Prescription';
    return (
      <ListRow
        key={id}
        title={names.map(isolated).join(' · ') || t('noMedicines')}
        subtitle={`${formats.date(signedAt ?? updatedAt)} · ${isolated(author)}`}
        trailing={<PrescriptionBadge status={status} />}
        onPress={() => navigation.navigate(screen, { patientId: patient.id, prescriptionId: id })}
      />
    );
  }

  return (
    <Card title={t('title')}>
      <Loaded query={query} rows={1} height={48}>
        {list => (list.length > 0 ? list.map(renderRow) : <Hint>{t('none')}</Hint>)}
      </Loaded>
      <ShowMore query={query} />
      {prescribes && (
        <Button
          variant="tinted"
          icon="plus"
          title={t('new')}
          onPress={() => navigation.navigate('PrescriptionEditor', { patientId: patient.id })}
        />
      )}
    </Card>
  );
}
