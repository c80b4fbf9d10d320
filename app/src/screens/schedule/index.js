export { ScheduleTab } from './ScheduleTab';

export const scheduleScreens = {};
