import { useRef, useState } from 'react';
import { toFailure } from '@api/failure';
import { uploadFile } from '@api/services/files';
import { MAX_ATTACHMENT_NAME_LENGTH } from '#rules/chat/schemas.js';
import { changeDraft } from './message-draft';

/** Uploads a picked file into the thread's draft. `progress` is 0 to 1, or null at rest. */
export function useAttachmentUpload(threadId) {
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);
  const running = useRef(null);

  async function attach(pickFile) {
    const upload = new AbortController();
    try {
      const file = await pickFile();
      if (!file) return;
      running.current = upload;
      setFailure(null);
      setProgress(0);
      const stored = await uploadFile('attachment', file, setProgress, upload.signal);
      changeDraft(threadId, {
        attachment_path: stored.path,
        attachment_type: stored.content_type,
        attachment_size: file.size,
        attachment_name: file.name?.slice(0, MAX_ATTACHMENT_NAME_LENGTH),
      });
    } catch (error) {
      if (!upload.signal.aborted) setFailure(toFailure(error).message);
    } finally {
      setProgress(null);
    }
  }

  return {
    progress,
    failure,
    attach,
    cancel: () => running.current.abort(),
    dismiss: () => setFailure(null),
  };
}
