import { addAccountCommands } from './accounts/commands.js';
import { addDeletionCommands } from './deletion/commands.js';
import { addFinanceCommands } from './finances/commands.js';

/** Kept apart from the features, so that a command starts without loading the server. */
export const commandSets = [addAccountCommands, addFinanceCommands, addDeletionCommands];
