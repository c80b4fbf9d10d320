import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Hint, IconButton, Notice, Row, Stack } from '@components/ui';
import { pickDocument, pickImage } from '@device/pickers';
import { colors, radius, space } from '@theme';
import { Attachment } from './Attachment';

const Closable = ({ label, onClose, children }) => (
  <Row gap="sm">
    <Stack grow gap="xs">
      {children}
    </Stack>
    <IconButton icon="close" label={label} onPress={onClose} />
  </Row>
);

/** In the composer, not in a sheet: iOS cannot present a picker while a sheet is closing. */
export function AttachmentChoice({ onChoose }) {
  const { t } = useTranslation();
  const choice = (icon, title, pickFile) => (
    <Button compact variant="tinted" icon={icon} title={title} onPress={() => onChoose(pickFile)} />
  );
  return (
    <Stack gap="xs">
      <Row wrap gap="sm">
        {choice('file-upload-outline', t('file.document'), pickDocument)}
        {choice('image-outline', t('file.image'), pickImage)}
      </Row>
      <Hint>{t('file.hint')}</Hint>
    </Stack>
  );
}

/** The draft's file: on its way up, refused, or ready to go. */
export function AttachmentTray({ draft, upload, onRemove }) {
  const { t } = useTranslation('chat');
  if (upload.progress !== null) {
    const percent = Math.round(upload.progress * 100);
    const status = t('common:file.uploading', { percent });
    return (
      <Closable label={t('cancelUpload')} onClose={upload.cancel}>
        <Hint aria-hidden>{status}</Hint>
        <View accessible role="progressbar" aria-label={status} aria-valuenow={percent} style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </Closable>
    );
  }
  if (upload.failure) {
    return (
      <Closable label={t('common:close')} onClose={upload.dismiss}>
        <Notice tone="danger" text={upload.failure} />
      </Closable>
    );
  }
  return (
    Boolean(draft.attachment_path) && (
      <Closable label={t('removeFile')} onClose={onRemove}>
        <Attachment of={draft} />
      </Closable>
    )
  );
}

const styles = StyleSheet.create({
  track: { height: space.xs, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.teal },
});
