import { addDays, dateIn } from '../time.js';

/** The signed lines that are still running, each with its `last_day`. The day of signing is day one. */
export const runningCourses = (prescriptions, now, zone) =>
  prescriptions
    .filter(({ status }) => status === 'signed')
    .flatMap(({ items, signed_at: signedAt }) =>
      items.map(item => ({ ...item, last_day: addDays(dateIn(signedAt, zone), item.duration_days - 1) })),
    )
    .filter(course => course.last_day >= dateIn(now, zone));
