/** A mistake that the operator can mend. The command prints its message, with no stack. */
export class StartError extends Error {}
