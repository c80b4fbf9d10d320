import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@api/services/team';
import { Screen } from '@components/Screen';
import { Avatar, Badge, Card, ListPage, ListRow, SearchInput } from '@components/ui';
import { useProvider } from '@store/account';
import { searchKey } from '#rules/text.js';

export function TeamDirectory() {
  const { t } = useTranslation('team');
  const provider = useProvider();
  const team = useTeam();
  const [search, setSearch] = useState('');

  const specialtyOf = colleague => t(`common:specialty.${colleague.specialty}`);
  const matches = colleague =>
    searchKey(`${colleague.full_name} ${specialtyOf(colleague)}`).includes(searchKey(search));
  const empty = search
    ? { icon: 'magnify', title: t('common:noMatches'), hint: t('noMatchesHint') }
    : { icon: 'account-group-outline', title: t('empty'), hint: t('emptyHint') };

  return (
    <Screen title={t('common:places.Team')}>
      <ListPage
        query={team}
        data={team.data?.filter(matches)}
        header={<SearchInput label={t('search')} value={search} onChangeText={setSearch} />}
        empty={empty}
        renderItem={colleague => (
          <Card>
            <ListRow
              own
              leading={<Avatar name={colleague.full_name} />}
              title={colleague.full_name}
              subtitle={specialtyOf(colleague)}
              trailing={colleague.id === provider.id && <Badge tone="info" text={t('you')} />}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
