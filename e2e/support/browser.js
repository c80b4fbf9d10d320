// The browser for a file's tests, which closes after the last of them.
import { after } from 'node:test';
import { closeBrowser } from './driving.js';

export * from './driving.js';

after(closeBrowser);
