import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@api/services/team';
import { Badge, Button, Card, ListPage, SearchInput, Stack } from '@components/ui';
import { hasPractice } from '#rules/accounts/licence.js';
import { searchKey } from '#rules/text.js';
import { ColleagueRow } from './ColleagueRow';

export function TeamDirectory({ header, provider }) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const words = searchKey(search).split(' ').filter(Boolean);
  const searching = words.length > 0;
  const team = useTeam({ whole: searching });

  function matches(colleague) {
    const known = searchKey(`${colleague.full_name} ${t(`common:specialty.${colleague.specialty}`)}`);
    return words.every(word => known.includes(word));
  }

  function actionFor(colleague) {
    if (colleague.id === provider.id) return <Badge tone="info" text={t('you')} />;
    return (
      hasPractice(provider) && (
        <Button
          compact
          variant="tinted"
          title={t('refer')}
          label={t('referTo', { name: colleague.full_name })}
          onPress={() => navigation.navigate('Referral', { colleague })}
        />
      )
    );
  }

  return (
    <ListPage
      query={team}
      data={searching ? team.data?.filter(matches) : team.data}
      header={
        <Stack>
          {header}
          <SearchInput label={t('search')} value={search} onChangeText={setSearch} />
        </Stack>
      }
      empty={
        searching
          ? { icon: 'magnify', title: t('common:noMatches'), hint: t('noMatchesHint') }
          : { icon: 'account-group-outline', title: t('empty'), hint: t('emptyHint') }
      }
      renderItem={colleague => (
        <Card>
          <ColleagueRow colleague={colleague} trailing={actionFor(colleague)} />
        </Card>
      )}
    />
  );
}
