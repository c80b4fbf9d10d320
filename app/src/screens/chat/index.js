import { useTranslation } from 'react-i18next';
import { Empty, Page } from '@components/ui';

export function ChatsTab() {
  const { t } = useTranslation('chat');
  return (
    <Page>
      <Empty icon="message-text-outline" title={t('empty')} hint={t('unavailable')} />
    </Page>
  );
}
