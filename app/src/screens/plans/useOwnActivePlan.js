import { usePlans } from '@api/services/plans';
import { useAccount } from '@store/account';

export function useOwnActivePlan(patientId) {
  const providerId = useAccount(account => account.provider?.id);
  return usePlans(patientId).data?.find(plan => plan.is_active && plan.provider_id === providerId);
}
