export function addDeletionCommands() {}
