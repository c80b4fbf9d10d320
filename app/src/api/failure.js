import { i18n } from '@config/i18n';
import { generalRefusals } from '#rules/general-refusals.js';
import { Refusal } from '#rules/refusal.js';
import { describeRefusal } from '#rules/validation.js';

/** What every request throws: the server's `error` object, with a `status` of 0 where nothing answered. */
export class Failure extends Error {
  constructor(status, { message, ...details }) {
    super(message);
    Object.assign(this, details, { status });
  }

  /** The request may or may not have arrived, and sending it again makes sense. */
  get isTemporary() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export const failureFrom = (refusal, status = refusal.status) =>
  new Failure(status, describeRefusal(refusal, i18n.language));

export const notSignedIn = () => failureFrom(generalRefusals.not_signed_in());

/** Something to show for any error at all. */
export function toFailure(error) {
  if (error instanceof Failure) return error;
  if (error instanceof Refusal) return failureFrom(error);
  if (!error.isAxiosError) return failureFrom(generalRefusals.server_error());

  const { response, code } = error;
  if (!response)
    return failureFrom(
      code === 'ECONNABORTED' ? generalRefusals.timed_out() : generalRefusals.no_connection(),
      0,
    );
  const refusal = response.data?.error;
  return refusal?.code
    ? new Failure(response.status, refusal)
    : failureFrom(generalRefusals.unavailable(), response.status);
}
