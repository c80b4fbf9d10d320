import { DAY, dateIn, toMs } from '../time.js';

export const SPECIALTIES = ['psychologist', 'therapist', 'psychiatrist'];
export const PROVIDER_STATUSES = ['pending_review', 'approved', 'rejected', 'suspended'];

const EXPIRY_WARNING_DAYS = 30;

/** A licence is valid through its expiry date, in the provider's zone. */
export const hasExpired = (expiryDate, zone, now) => expiryDate < dateIn(now, zone);

/** The stored status, except that a licence suspends its holder the moment that it ends. */
export const statusAt = ({ status, licence_ends_at: endsAt }, now) =>
  status === 'approved' && endsAt && toMs(endsAt) <= toMs(now) ? 'suspended' : status;

/** Days left once the warning period has begun (0 on the last day), and otherwise null. */
export function expiryWarningDays({ licence_expiry: expiry, timezone }, now) {
  if (!expiry) return null;
  const days = (Date.parse(expiry) - Date.parse(dateIn(now, timezone))) / DAY;
  return days >= 0 && days <= EXPIRY_WARNING_DAYS ? days : null;
}

/** Staff reviewers have no specialty, and so never count as clinicians. */
export const isPractising = provider => provider.status === 'approved' && provider.specialty !== null;

/** Has been approved, so has records and money, even if the licence has lapsed since. */
export const hasPractice = provider => isPractising(provider) || provider.status === 'suspended';

export const mayPrescribe = provider => isPractising(provider) && provider.specialty === 'psychiatrist';
