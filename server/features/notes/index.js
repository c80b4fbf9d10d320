export const notes = { name: 'notes' };
