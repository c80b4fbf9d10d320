export const scheduleScreens = {};
export const ScheduleTab = () => null;
