export const deletion = { name: 'deletion' };
