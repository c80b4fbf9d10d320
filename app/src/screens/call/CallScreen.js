import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@components/Screen';
import { Button, Empty, Page, Skeleton } from '@components/ui';
import { askCallPermissions, showPermissionSettings } from '@device/call-permissions';
import { LiveCall } from './LiveCall';

const readPermissions = () => askCallPermissions().catch(() => ({ camera: false, microphone: false }));

export function CallScreen({ route }) {
  const { t } = useTranslation('call');
  const [allowed, setAllowed] = useState(null);
  const [audioOnly, setAudioOnly] = useState(false);
  useEffect(() => {
    readPermissions().then(setAllowed);
  }, []);

  if (allowed?.microphone && (allowed.camera || audioOnly))
    return <LiveCall sessionId={route.params.sessionId} withCamera={allowed.camera} />;

  const missing = allowed?.microphone ? 'camera' : 'microphone';
  const choices = allowed && (
    <>
      {allowed.microphone && (
        <Button icon="microphone" title={t('audioOnly')} onPress={() => setAudioOnly(true)} />
      )}
      {showPermissionSettings && (
        <Button variant="outlined" title={t('openSettings')} onPress={showPermissionSettings} />
      )}
      <Button variant="plain" title={t('common:retry')} onPress={() => readPermissions().then(setAllowed)} />
    </>
  );
  return (
    <Screen title={t('title')} footer={choices}>
      <Page narrow>
        {allowed ? (
          <Empty
            icon={allowed.microphone ? 'video-off' : 'microphone-off'}
            title={t(`denied.${missing}`)}
            hint={t('denied.how')}
          />
        ) : (
          <Skeleton rows={1} />
        )}
      </Page>
    </Screen>
  );
}
