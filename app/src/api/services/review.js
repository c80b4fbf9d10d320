import { api } from '../client';
import { useAction, usePages } from '../queries';

export const useLicenceQueue = () => usePages('/review/licences');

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
