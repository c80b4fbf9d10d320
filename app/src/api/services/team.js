import { useWholeList } from '../queries';

export const useTeam = () => useWholeList('/providers');
