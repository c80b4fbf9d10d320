import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsent, useUnsentIds } from '@api/services/prescription-drafts';
import { usePrescriptions } from '@api/services/prescriptions';
import { Button, Card, Divider, Hint, ListRow, Loaded } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useProvider } from '@store/account';
import { mayPrescribe } from '#rules/accounts/licence.js';
import { isolated, leftToRight } from '#rules/text.js';
import { CopyButton } from './CopyButton';
import { PrescriptionBadge } from './PrescriptionBadge';
import { Timeline } from './Timeline';
import { inTallMan } from './useLineWording';

const PAGE = 4;

const namesIn = (items, comma) =>
  [...new Set(items.map(item => item.name))]
    .filter(Boolean)
    .map(name => isolated(inTallMan(name)))
    .join(comma);

function PrescriptionRow({ items, status, ...row }) {
  const { t } = useTranslation('prescriptions');
  return (
    <>
      <Divider />
      <ListRow
        title={namesIn(items, t('comma')) || t('noMedicines')}
        trailing={<PrescriptionBadge status={status} />}
        {...row}
      />
    </>
  );
}

function UnsentRow({ id, onPress }) {
  const { t } = useTranslation('prescriptions');
  // As text, so that only a change of name renders this row behind the editor.
  const names = useUnsent(id, draft => draft?.values.items.map(({ name }) => name).join('\n') ?? '');
  const items = names.split('\n').map(name => ({ name }));
  return <PrescriptionRow items={items} status="draft" subtitle={t('saving.onDevice')} onPress={onPress} />;
}

export function PatientPrescriptions({ patient }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const formats = useFormats();
  const prescribes = mayPrescribe(useProvider());
  const query = usePrescriptions(patient.id);
  const unsentIds = useUnsentIds(patient.id);
  const [shown, setShown] = useState(PAGE);

  const open = (screen, prescriptionId) =>
    navigation.navigate(screen, { patientId: patient.id, prescriptionId });

  function renderSaved(prescription) {
    const { id, status, items, serial, successors } = prescription;
    const isDraft = status === 'draft';
    if (isDraft && prescribes && unsentIds.includes(id)) return null;
    return (
      <Fragment key={id}>
        <PrescriptionRow
          items={items}
          status={status}
          subtitle={isDraft ? formats.dateTime(prescription.updated_at) : leftToRight(serial)}
          onPress={() => open(isDraft && prescribes ? 'PrescriptionEditor' : 'Prescription', id)}
        />
        {!isDraft && <Timeline prescription={prescription} />}
        {prescribes && status === 'signed' && successors.length === 0 && (
          <CopyButton compact to="renew" prescription={prescription} />
        )}
      </Fragment>
    );
  }

  return (
    <Card title={t('title')}>
      {prescribes && <Button icon="plus" title={t('new')} onPress={() => open('PrescriptionEditor')} />}
      {prescribes &&
        unsentIds.map(id => <UnsentRow key={id} id={id} onPress={() => open('PrescriptionEditor', id)} />)}
      <Loaded query={query} rows={1} height={48}>
        {list =>
          list.length + unsentIds.length > 0 ? (
            list.slice(0, shown).map(renderSaved)
          ) : (
            <Hint>{t('none')}</Hint>
          )
        }
      </Loaded>
      {query.data?.length > shown && (
        <Button compact variant="plain" title={t('common:showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Card>
  );
}
