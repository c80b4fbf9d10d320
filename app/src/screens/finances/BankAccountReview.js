import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBankAccountVerdict } from '@api/services/finances';
import { ReasonSheet } from '@components/ReasonSheet';
import { Screen } from '@components/Screen';
import { Button, Card, Fact, Hint, ListRow, Notice, Page } from '@components/ui';
import { toast } from '@store/overlays';
import { ibanText } from './iban-text';

export function BankAccountReview({ account }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const decision = useBankAccountVerdict(account.id);
  const [rejecting, setRejecting] = useState(false);

  async function decide(verdict, reason) {
    await decision.mutateAsync({ verdict, reason });
    toast(t(`review.done.${verdict}`));
    navigation.goBack();
  }

  const footer = (
    <>
      <Button title={t('review.approve')} onPress={() => decide('approve')} />
      <Button variant="danger" title={t('review.reject')} onPress={() => setRejecting(true)} />
    </>
  );

  return (
    <Screen title={t('review.title')} footer={footer}>
      <Page narrow>
        <Notice text={t('review.hint')} />
        <Card>
          <Fact label={t('review.provider')} value={account.provider_name} own />
          <Fact label={t('bank.holder')} value={account.holder_name} own />
          <Fact label={t('bank.iban')} value={ibanText(account.iban)} />
        </Card>
        <Card>
          {account.letter_path ? (
            <ListRow
              icon="file-document-outline"
              title={t('bank.letter')}
              onPress={() =>
                navigation.navigate('Document', { path: account.letter_path, title: t('bank.letter') })
              }
            />
          ) : (
            <Hint>{t('review.noLetter')}</Hint>
          )}
        </Card>
      </Page>
      {rejecting && (
        <ReasonSheet
          title={t('review.reject')}
          label={t('review.reason')}
          confirm={t('review.confirmReject')}
          onConfirm={({ reason }) => decide('reject', reason)}
          onClose={() => setRejecting(false)}
        />
      )}
    </Screen>
  );
}
