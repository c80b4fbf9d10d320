import { fileRefusals, MAX_FILE_BYTES } from '#rules/files.js';
import { MINUTE } from '#rules/time.js';
import { api } from '../client';
import { failureFrom } from '../failure';
import { publicApi } from '../transport';

/** Uploads a picked file, and gives `{id, path, content_type}`. `onProgress` takes 0 to 1; `signal` cancels. */
export async function uploadFile(purpose, file, onProgress, signal) {
  if (file.size > MAX_FILE_BYTES) throw failureFrom(fileRefusals.file_too_large());
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', file.part);
  // 10 MB on a slow network needs more than the usual 15 seconds.
  const options = {
    signal,
    timeout: 3 * MINUTE,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  };
  return (purpose === 'licence' ? publicApi : api).post('/files', form, options);
}
