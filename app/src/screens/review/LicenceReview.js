import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLicenceVerdict } from '@api/services/review';
import { FilePreview } from '@components/FilePreview';
import { ReasonSheet } from '@components/ReasonSheet';
import { Screen } from '@components/Screen';
import { Button, Card, Columns, Fact, Hint, Page } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { LicenceFacts } from '@screens/account';
import { BankAccountReview } from '@screens/finances';
import { ask, toast } from '@store/overlays';
import { isolated } from '#rules/text.js';
import { RenewalChanges } from './RenewalChanges';

function SubmittedLicence({ licence }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const formats = useFormats();
  const approval = useLicenceVerdict(licence, 'approve');
  const rejection = useLicenceVerdict(licence, 'reject');
  const [rejecting, setRejecting] = useState(false);
  const name = isolated(licence.full_name);

  async function approve() {
    const question = {
      title: t('approveTitle'),
      body: t('approveBody', { name }),
      confirm: t('approveConfirm'),
    };
    if (!(await ask(question))) return;
    await approval.mutateAsync();
    toast(t('approved'));
    navigation.goBack();
  }

  async function reject(request) {
    await rejection.mutateAsync(request);
    toast(t('rejected'));
    navigation.goBack();
  }

  const verdicts = (
    <Columns>
      <Button variant="danger" title={t('reject')} onPress={() => setRejecting(true)} />
      <Button title={t('approve')} onPress={approve} />
    </Columns>
  );

  return (
    <Screen title={t('title')} footer={verdicts}>
      <Page>
        <RenewalChanges licence={licence} />
        <Card>
          <Fact label={t('submitted')} value={formats.dateTime(licence.submitted_at)} />
          <Fact label={t('account:email')} value={licence.email} own />
          <LicenceFacts licence={licence} />
        </Card>
        <FilePreview path={licence.licence_doc_path} style={styles.document} />
      </Page>
      {rejecting && (
        <ReasonSheet
          title={t('rejectTitle')}
          label={t('reason')}
          confirm={t('rejectConfirm')}
          onConfirm={reject}
          onClose={() => setRejecting(false)}
        >
          <Hint>{t('rejectBody', { name })}</Hint>
        </ReasonSheet>
      )}
    </Screen>
  );
}

export function LicenceReview({ route }) {
  const { licence, bankAccount } = route.params;
  return bankAccount ? <BankAccountReview account={bankAccount} /> : <SubmittedLicence licence={licence} />;
}

const styles = StyleSheet.create({ document: { height: 480 } });
