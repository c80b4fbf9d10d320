import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasUnsentWork } from '@api/outbox';
import { signOut } from '@api/sign-in';
import { lapse } from '@api/tokens';
import { Button, Card, Notice } from '@components/ui';

/** Asks in place, since a sheet would open beneath the lock. A forgotten password leads to Sign in, and wipes nothing. */
export function SignOutInstead() {
  const { t } = useTranslation('lock');
  const [asking, setAsking] = useState(false);

  if (!asking)
    return (
      <>
        <Button compact variant="plain" title={t('account:forgotPassword')} onPress={lapse} />
        <Button compact variant="plain" title={t('signOut')} onPress={() => setAsking(true)} />
      </>
    );
  return (
    <Card>
      <Notice tone="warning" text={t(hasUnsentWork() ? 'unsentWarning' : 'wipeWarning')} />
      <Button variant="danger" icon="logout" title={t('signOut')} onPress={signOut} />
      <Button variant="plain" title={t('common:cancel')} onPress={() => setAsking(false)} />
    </Card>
  );
}
