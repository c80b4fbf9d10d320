import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const run = (command, args, options) => execFileSync(command, args, { stdio: 'inherit', ...options });

export const findOnPath = (...names) =>
  names.flatMap(name => process.env.PATH.split(delimiter).map(folder => join(folder, name))).find(existsSync);

/** Undefined leaves the choice to Playwright's own download. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH || findOnPath('chromium', 'chromium-browser', 'google-chrome');
