import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBankAccountsToReview } from '@api/services/finances';
import { Card, Hint, ListRow, Loaded, ShowMore } from '@components/ui';
import { ibanText } from './iban-text';

export function BankAccountQueue() {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const queue = useBankAccountsToReview();
  const renderAccount = bankAccount => (
    <ListRow
      key={bankAccount.id}
      icon="bank-outline"
      title={bankAccount.provider_name}
      own
      subtitle={ibanText(bankAccount.iban)}
      onPress={() => navigation.navigate('LicenceReview', { bankAccount })}
    />
  );

  return (
    <Card title={t('review.queue')}>
      <Loaded query={queue} rows={1}>
        {accounts => (accounts.length > 0 ? accounts.map(renderAccount) : <Hint>{t('review.none')}</Hint>)}
      </Loaded>
      <ShowMore query={queue} />
    </Card>
  );
}
