import { scheduleOf } from '#rules/prescribing/courses.js';

/**
 * For each line, `{number, of, firstDay, lastDay}` if it is a step of a taper, or null.
 * Only a line that the prescriber marked is a step here: a pharmacist must never read a guess.
 */
export function taperStepsOf(items) {
  const marked = items.map(item => ({ ...item, follows_previous: Boolean(item.follows_previous) }));
  const courses = [];
  for (const line of scheduleOf(marked)) {
    if (line.startDay === 0) courses.push([]);
    courses.at(-1).push(line);
  }
  return courses.flatMap(steps =>
    steps.map(({ startDay, endDay }, index) =>
      steps.length > 1
        ? { number: index + 1, of: steps.length, firstDay: startDay + 1, lastDay: endDay }
        : null,
    ),
  );
}
