export function addFinanceCommands() {}
