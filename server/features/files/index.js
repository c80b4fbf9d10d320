import { z } from 'zod';
import { string, uuid } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import { FILE_TYPES } from '#rules/files.js';
import { download } from './download.js';
import { receiveUpload, sweepUnclaimedFiles } from './upload.js';

export const files = {
  name: 'files',
  jobs: [sweepUnclaimedFiles],
  routes: [
    post(
      '/files',
      {
        access: 'public',
        summary: 'Upload `purpose`, then `file`. Only a licence needs no token',
        consumes: ['multipart/form-data'],
        rateShare: 0.1,
        reply: z.object({ id: uuid, path: string, content_type: string }),
      },
      receiveUpload,
    ),
    get(
      '/files/:id',
      { access: ['account', 'patient_service'], summary: 'Download a file', produces: FILE_TYPES },
      download,
    ),
  ],
};
