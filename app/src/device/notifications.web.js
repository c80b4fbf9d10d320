// A page can notify only while it is open, and Safari on phones has no Notification at all.
const LONGEST_TIMER = 2 ** 31 - 1;

let timers = [];

export const askToNotify = async () => (await window.Notification?.requestPermission()) === 'granted';

export const notifiesOnTime = async () => true;

export const showAlarmSettings = null;

function show({ id, title, body }) {
  if (window.Notification?.permission !== 'granted') return;
  new Notification(title, { body, tag: id }).onclick = () => window.focus();
}

export async function setNotifications(notifications) {
  timers.forEach(clearTimeout);
  timers = notifications
    .filter(({ at }) => at > Date.now() && at - Date.now() < LONGEST_TIMER)
    .map(notification => setTimeout(show, notification.at - Date.now(), notification));
}
