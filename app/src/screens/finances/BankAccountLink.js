import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@components/ui';
import { BankAccountBadge } from './BankAccountBadge';
import { ibanText } from './iban-text';

export function BankAccountLink({ account }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="bank-outline"
        title={t(account ? 'bank.title' : 'bank.add')}
        subtitle={account ? ibanText(account.iban) : t('bank.addHint')}
        trailing={account && <BankAccountBadge status={account.status} />}
        onPress={() => navigation.navigate('BankAccount')}
      />
    </Card>
  );
}
