import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoredFile } from '@api/services/documents';
import { FilePreview } from '@components/FilePreview';
import { Screen } from '@components/Screen';
import { IconButton } from '@components/ui';
import { shareFile } from '@device/share';
import { withoutDirectionControls } from '#rules/text.js';

const fileNameFor = title => withoutDirectionControls(title).replace(/[\s/\\:*?"<>|.]+/g, '-');

export function StoredDocument({ route }) {
  const { t } = useTranslation('documents');
  const { path, title = t('document') } = route.params;
  const { data: file } = useStoredFile(path);
  const insets = useSafeAreaInsets();
  const share = (
    <IconButton
      icon="share-variant-outline"
      label={t('share')}
      disabled={!file}
      onPress={() => shareFile(file, fileNameFor(title))}
    />
  );

  return (
    <Screen title={title} ownTitle actions={share}>
      <FilePreview path={path} title={title} style={[styles.preview, { marginBottom: insets.bottom }]} />
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
