export const statements = { name: 'statements' };
