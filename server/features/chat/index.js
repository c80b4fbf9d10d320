export const chat = { name: 'chat' };
