export const finances = { name: 'finances' };
