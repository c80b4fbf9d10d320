export const SERVER_ADDRESS = 'http://localhost:4000';
