import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePatients } from '@api/services/patients';
import { FieldFrame, PickerBox, useFormField } from '@components/form';
import { Avatar, ListPage, ListRow, SearchInput, Sheet } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { space } from '@theme';

function PatientSheet({ title, onPick, onClose }) {
  const { t } = useTranslation('patients');
  const formats = useFormats();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const patients = usePatients(search);

  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <SearchInput label={t('search')} value={typed} onChangeText={setTyped} />
      <ListPage
        query={patients}
        contentContainerStyle={styles.list}
        empty={
          search
            ? { icon: 'account-search-outline', title: t('common:noMatches'), hint: t('noMatchesHint') }
            : { icon: 'account-group-outline', title: t('empty'), hint: t('emptyHint') }
        }
        renderItem={patient => (
          <ListRow
            own
            leading={<Avatar name={patient.full_name} />}
            title={patient.full_name}
            subtitle={t('team:form.born', { date: formats.on(patient.birth_date) })}
            onPress={() => onPick(patient)}
          />
        )}
      />
    </Sheet>
  );
}

/** Chooses among the provider's patients, who are searched on the server. Its value is the patient's id. */
export function PatientField({ name, label }) {
  const { error, setValue } = useFormField(name);
  const [chosen, setChosen] = useState(null);
  const [open, setOpen] = useState(false);

  function pick(patient) {
    setChosen(patient);
    setValue(patient.id);
    setOpen(false);
  }

  return (
    <FieldFrame label={label} error={error}>
      <PickerBox own label={label} chosen={chosen?.full_name} onPress={() => setOpen(true)} />
      {open && <PatientSheet title={label} onPick={pick} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
