import { useTranslation } from 'react-i18next';
import { useAccountSync } from '@api/services/account';
import { LanguageButton } from '@components/LanguageButton';
import { PlacesMenu } from '@components/PlacesMenu';
import { Screen } from '@components/Screen';
import { Button, Card, Empty, Notice, Page } from '@components/ui';
import { useProvider } from '@store/account';
import { hasPractice, isPractising } from '#rules/accounts/licence.js';
import { LicenceFacts } from './LicenceFacts';
import { SuspendedPractice } from './SuspendedPractice';
import { WaysOut } from './WaysOut';

const LOOKS = {
  pending_review: { icon: 'timer-sand', button: 'outlined' },
  approved: { icon: 'check-decagram-outline', button: 'outlined' },
  rejected: { icon: 'file-alert-outline', button: 'filled' },
  suspended: { icon: 'pause-circle-outline', button: 'filled' },
};

export function LicenceStatus({ navigation }) {
  const { t } = useTranslation('account');
  const provider = useProvider();
  const account = useAccountSync();
  if (!provider) return null;

  const { status, submission } = provider;
  const renewalWaits = hasPractice(provider) && submission?.status === 'pending';

  const actions = (
    <>
      <LanguageButton />
      <PlacesMenu on="LicenceStatus" />
    </>
  );

  return (
    <Screen title={t('common:places.LicenceStatus')} actions={actions}>
      <Page narrow refreshes={[account]}>
        <Card>
          <Empty
            icon={LOOKS[status].icon}
            title={t(`status.${status}.title`)}
            hint={t(`status.${status}.hint`)}
          />
          {submission?.status === 'rejected' && (
            <Notice
              tone="danger"
              title={t(hasPractice(provider) ? 'renewal.rejected' : 'reason')}
              text={submission.rejection_reason}
              own
            />
          )}
          {renewalWaits && <Notice tone="warning" icon="timer-sand" title={t('renewal.pending')} />}
          <Button
            variant={renewalWaits ? 'outlined' : LOOKS[status].button}
            title={t(`status.${renewalWaits ? 'pending_review' : status}.action`)}
            onPress={() => navigation.navigate('LicenceForm')}
          />
        </Card>
        {status === 'suspended' && <SuspendedPractice />}
        <Card title={t('licence.title')}>
          <LicenceFacts licence={provider} />
        </Card>
        {!isPractising(provider) && <WaysOut provider={provider} />}
      </Page>
    </Screen>
  );
}
