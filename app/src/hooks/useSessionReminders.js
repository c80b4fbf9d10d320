export function useSessionReminders() {}
