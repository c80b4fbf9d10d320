import { drugsNamedIn } from './formulary.js';

/** Whether a line names a drug that several countries dispense only through a national system. */
export const isControlled = name => drugsNamedIn(name).some(drug => drug.controlled);
