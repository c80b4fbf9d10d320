import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatients } from '@api/services/patients';
import { Avatar, Badge, Card, ListPage, ListRow, SearchInput } from '@components/ui';
import { useAgeAndSex } from './useAgeAndSex';

export function PatientsTab() {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const ageAndSex = useAgeAndSex();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const query = usePatients(search);

  return (
    <ListPage
      query={query}
      header={<SearchInput label={t('search')} value={typed} onChangeText={setTyped} />}
      empty={
        search
          ? { icon: 'account-search-outline', title: t('common:noMatches'), hint: t('noMatchesHint') }
          : { icon: 'account-group-outline', title: t('empty'), hint: t('emptyHint') }
      }
      renderItem={patient => (
        <Card onPress={() => navigation.navigate('Patient', { patientId: patient.id })}>
          <ListRow
            own
            leading={<Avatar name={patient.full_name} />}
            title={patient.full_name}
            subtitle={ageAndSex(patient)}
            trailing={patient.pinned && <Badge tone="danger" icon="pin" text={t('pinned')} />}
          />
        </Card>
      )}
    />
  );
}
