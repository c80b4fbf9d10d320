export const plans = { name: 'plans' };
