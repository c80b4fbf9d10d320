import { api } from '../client';
import { useAction, usePages, useWholeList } from '../queries';

/** The directory opens with one page. A search needs it `whole`. */
export function useTeam({ whole }) {
  const pages = usePages('/providers');
  const everyone = useWholeList('/providers', undefined, { enabled: whole });
  return whole ? everyone : pages;
}

export const useReceivedReferrals = () => usePages('/referrals');

export const useReferral = () => useAction(referral => api.post('/referrals', referral));
