import { MINUTE } from '#rules/time.js';
import { api } from '../client';
import { useAction, usePages } from '../queries';

/** The server does not announce new submissions to reviewers. */
export const useLicenceQueue = () => usePages('/review/licences', undefined, { refetchInterval: MINUTE });

/** `verdict` is `approve` or `reject`. Naming the submission keeps it from applying to details sent since. */
export const useLicenceVerdict = (licence, verdict) =>
  useAction(
    body =>
      api.post(`/review/licences/${licence.provider_id}/${verdict}`, {
        ...body,
        submission_id: licence.submission_id,
      }),
    ['review', 'providers'],
  );
