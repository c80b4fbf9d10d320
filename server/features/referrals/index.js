export const referrals = { name: 'referrals' };
