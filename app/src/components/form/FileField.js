import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '@api/failure';
import { uploadFile } from '@api/services/files';
import { pickDocument, pickImage } from '@device/pickers';
import { Button, Notice, Row } from '../ui';
import { FieldFrame, useFormField } from './FieldFrame';

/** Uploads a PDF or an image as soon as it is picked, and holds its path. */
export function FileField({ name, purpose, ...frame }) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField(name);
  const [fileName, setFileName] = useState(null);
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  async function attach(pickFile) {
    try {
      const file = await pickFile();
      if (!file) return;
      setFailure(null);
      setProgress(0);
      const { path } = await uploadFile(purpose, file, setProgress);
      setFileName(file.name);
      await setValue(path);
    } catch (cause) {
      setFailure(toFailure(cause).message);
    } finally {
      setProgress(null);
    }
  }

  const uploading = progress !== null;
  const hint = uploading ? t('file.uploading', { percent: Math.round(progress * 100) }) : t('file.hint');
  return (
    <FieldFrame {...frame} hint={hint} error={uploading ? null : (failure ?? error)}>
      {Boolean(value) && (
        <Notice tone="success" icon="file-check-outline" title={t('file.attached')} text={fileName} own />
      )}
      <Row wrap gap="sm">
        <Button
          compact
          variant="tinted"
          icon="file-upload-outline"
          title={t('file.document')}
          disabled={uploading}
          onPress={() => attach(pickDocument)}
        />
        <Button
          compact
          variant="tinted"
          icon="image-outline"
          title={t('file.image')}
          disabled={uploading}
          onPress={() => attach(pickImage)}
        />
      </Row>
    </FieldFrame>
  );
}
