// Who may call what. A route or frame names one of these audiences, or a list of them.
import { hasPractice, isPractising, mayPrescribe } from '#rules/accounts/licence.js';
import { generalRefusals } from '#rules/general-refusals.js';

export const STRANGER = { kind: 'stranger' };
export const SYSTEM = { kind: 'system' };

const providers = admits => ({ kind: 'provider', admits });
const keyHolder = kind => ({ kind, admits: () => true });

const AUDIENCES = {
  /** Anyone signed in, whatever their status. */
  account: providers(() => true),
  /** Approved clinicians, and those suspended since. */
  practice: providers(hasPractice),
  /** Approved clinicians whose licence is valid now. */
  practising: providers(isPractising),
  prescriber: providers(mayPrescribe),
  reviewer: providers(provider => provider.is_reviewer),
  patient_service: keyHolder('patient_service'),
  operator: keyHolder('operator'),
};

export const isKnownAccess = access => [access].flat().every(name => name === 'public' || name in AUDIENCES);

/** 401 for a credential of the wrong kind, 403 for the right kind without the standing. */
export function requireAccess(access, caller) {
  if (access === 'public') return;
  const audiences = [access]
    .flat()
    .map(name => AUDIENCES[name])
    .filter(({ kind }) => kind === caller.kind);
  if (audiences.length === 0) throw generalRefusals.not_signed_in();
  if (!audiences.some(({ admits }) => admits(caller.provider))) throw generalRefusals.not_allowed();
}
