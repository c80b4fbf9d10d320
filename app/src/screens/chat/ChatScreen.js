import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReadMark, useThread, useUnsentMessages } from '@api/services/chat';
import { Screen } from '@components/Screen';
import { Empty, IconButton, Loaded, Page } from '@components/ui';
import { UnreadCount } from '@components/UnreadCount';
import { watchForeground } from '@device/foreground';
import { useLocked } from '@store/lock';
import { radius, shadows, space } from '@theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useHistory } from './useHistory';

function useIsInView() {
  const [inFront, setInFront] = useState(true);
  useEffect(() => watchForeground(setInFront), []);
  const locked = useLocked();
  return useIsFocused() && inFront && !locked;
}

function Conversation({ thread, navigation }) {
  const { t } = useTranslation('chat');
  const list = useRef(null);
  const [atNewest, setAtNewest] = useState(true);
  const history = useHistory(thread);
  const unsent = useUnsentMessages(thread.id);
  const reading = useIsInView() && atNewest && thread.provider_unread > 0;
  useReadMark(thread.id, reading ? history.seenSeq : null);

  const showNewest = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const openRecord = () => navigation.navigate('Patient', { patientId: thread.patient_id });

  return (
    <Screen
      ownTitle
      title={thread.patient_name}
      actions={<IconButton icon="account-outline" label={t('openRecord')} onPress={openRecord} />}
      footer={<Composer threadId={thread.id} onSend={showNewest} />}
    >
      {history.messages.length + unsent.length > 0 ? (
        <MessageList ref={list} thread={thread} history={history} unsent={unsent} onAtNewest={setAtNewest} />
      ) : (
        <Page>
          <Empty icon="message-text-outline" title={t('noMessages')} hint={t('noMessagesHint')} />
        </Page>
      )}
      {!atNewest && (
        <View style={styles.jump}>
          <IconButton
            icon="chevron-down"
            variant="outlined"
            label={t('toNewest')}
            style={styles.round}
            onPress={showNewest}
          />
          <UnreadCount count={thread.provider_unread} style={styles.count} />
        </View>
      )}
    </Screen>
  );
}

export function ChatScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useThread(route.params.threadId);
  if (query.data) return <Conversation key={query.data.id} thread={query.data} navigation={navigation} />;
  return (
    <Screen title={t('tabs.Chats')}>
      <Page>
        <Loaded query={query} />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  jump: { position: 'absolute', end: space.lg, bottom: space.lg },
  round: { borderRadius: radius.pill, ...shadows.floating },
  count: { position: 'absolute', top: -space.sm, end: -space.xs },
});
