import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStoredFile } from '@api/services/documents';
import { SERVER_ADDRESS } from '@config/server-address';
import { ViewerFrame } from '@device/ViewerFrame';
import { colors } from '@theme';
import { Button, Empty, LoadFailed } from './ui';

const VIEWER_URL = `${SERVER_ADDRESS}/app/viewer.html`;

function Waiting() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={colors.teal} style={styles.waiting} />;
}

function Drawing({ file, title }) {
  const { t } = useTranslation('documents');
  const [outcome, setOutcome] = useState(null);
  const message = useMemo(() => JSON.stringify({ ...file, title }), [file, title]);

  if (outcome === 'failed') {
    const retry = (
      <Button compact variant="outlined" title={t('common:retry')} onPress={() => setOutcome(null)} />
    );
    return <Empty icon="file-alert-outline" title={t('notDrawn')} hint={t('notDrawnHint')} action={retry} />;
  }
  return (
    <>
      <ViewerFrame url={VIEWER_URL} title={title} message={message} onOutcome={setOutcome} />
      {outcome !== 'drawn' && <Waiting />}
    </>
  );
}

/** Shows a stored PDF or image. `style` gives it its height. */
export function FilePreview({ path, title, style }) {
  const { t } = useTranslation('documents');
  const query = useStoredFile(path);
  const pending = query.isError ? <LoadFailed query={query} /> : <Waiting />;
  return (
    <View style={[styles.box, style]}>
      {query.data ? <Drawing key={path} file={query.data} title={title ?? t('document')} /> : pending}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 240, overflow: 'hidden', backgroundColor: colors.muted },
  waiting: { position: 'absolute', top: '45%', alignSelf: 'center' },
});
