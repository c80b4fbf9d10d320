export const TodayTab = () => null;
