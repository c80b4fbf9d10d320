import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@api/services/sessions';
import { Screen } from '@components/Screen';
import { Button, Empty, Loaded, Page, Skeleton } from '@components/ui';
import { askCallPermissions, showPermissionSettings } from '@device/call-permissions';
import { LiveCall } from './LiveCall';

const readAccess = () => askCallPermissions().catch(() => ({ camera: 'denied', microphone: 'denied' }));

const ICONS = { camera: 'video-off', microphone: 'microphone-off' };

/** What keeps a call with this feed from starting, and the lesser feed that would get round it. */
function obstacleTo(feed, { camera, microphone }) {
  if (microphone === 'denied') return { device: 'microphone' };
  const cameraObstacle = feed === 'video' && camera !== 'granted' && { device: 'camera', instead: 'audio' };
  if (cameraObstacle && camera === 'denied') return cameraObstacle;
  if (feed !== 'placeholder' && microphone === 'unavailable')
    return { device: 'microphone', instead: 'placeholder' };
  return cameraObstacle;
}

export function CallScreen({ route }) {
  const { t } = useTranslation('call');
  const session = useSession(route.params.sessionId);
  const [access, setAccess] = useState(null);
  const [feed, setFeed] = useState('video');
  const askAgain = () => readAccess().then(setAccess);
  useEffect(() => {
    readAccess().then(setAccess);
  }, []);

  const obstacle = access && obstacleTo(feed, access);
  if (access && !obstacle && session.data) return <LiveCall session={session.data} feed={feed} />;
  if (!obstacle) {
    return (
      <Screen title={t('title')}>
        <Page narrow>
          <Loaded query={session} rows={1}>
            {() => <Skeleton rows={1} />}
          </Loaded>
        </Page>
      </Screen>
    );
  }

  const { device, instead } = obstacle;
  const why = access[device];
  const choices = (
    <>
      {instead && <Button title={t(`joinWith.${instead}`)} onPress={() => setFeed(instead)} />}
      {why === 'denied' && showPermissionSettings && (
        <Button variant="outlined" title={t('openSettings')} onPress={showPermissionSettings} />
      )}
      <Button variant="plain" title={t('common:retry')} onPress={askAgain} />
    </>
  );
  return (
    <Screen title={t('title')} footer={choices}>
      <Page narrow>
        <Empty icon={ICONS[device]} title={t(`${why}.${device}`)} hint={t(`${why}.how`)} />
      </Page>
    </Screen>
  );
}
