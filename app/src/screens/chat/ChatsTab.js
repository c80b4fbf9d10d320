import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useThreads } from '@api/services/chat';
import { ListPage, SearchInput } from '@components/ui';
import { useOnline } from '@store/connection';
import { searchKey } from '#rules/text.js';
import { ThreadCard } from './ThreadCard';
import { useDayNames } from './useDayNames';

/** Offline, the search runs over the conversations that the phone holds. */
function useMatchingThreads(search) {
  const online = useOnline();
  const query = useThreads(online ? search : '');
  if (online) return query;
  const words = searchKey(search).split(' ');
  const matches = thread => words.every(word => searchKey(thread.patient_name).includes(word));
  return { ...query, data: query.data?.filter(matches) };
}

export function ChatsTab() {
  const { t } = useTranslation('chat');
  const days = useDayNames();
  const [typed, setTyped] = useState('');
  const search = typed.trim();

  return (
    <ListPage
      query={useMatchingThreads(search)}
      header={<SearchInput label={t('search')} value={typed} onChangeText={setTyped} />}
      empty={
        search
          ? {
              icon: 'account-search-outline',
              title: t('common:noMatches'),
              hint: t('patients:noMatchesHint'),
            }
          : { icon: 'message-text-outline', title: t('empty'), hint: t('emptyHint') }
      }
      renderItem={thread => (
        <ThreadCard thread={thread} when={thread.last_message_at && days.brief(thread.last_message_at)} />
      )}
    />
  );
}
