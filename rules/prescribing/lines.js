// A line as the editor holds it. Its quantity is null for as long as it follows the suggestion.
import { suggestQuantity } from './quantity.js';
import { routesOf, usualRouteOf } from './vocabulary.js';

export const BLANK_LINE = {
  name: '',
  dose: '',
  form: '',
  route: '',
  frequency: '',
  max_per_day: '',
  follows_previous: false,
  duration_days: '',
  quantity: null,
  instructions: '',
};

export const isBlank = line => Object.keys(BLANK_LINE).every(field => !line[field]);

export function toLine(item) {
  const line = Object.fromEntries(
    Object.entries(BLANK_LINE).map(([field, blank]) => [field, item[field] ?? blank]),
  );
  return {
    ...line,
    follows_previous: item.follows_previous ?? null,
    quantity: line.quantity === suggestQuantity(line) ? null : line.quantity,
  };
}

/** A route that was picked for another form gives way. */
export const routeOf = ({ form, route }) => (routesOf(form).includes(route) ? route : usualRouteOf(form));

/** The line as it is shown and saved. */
export const toItem = line => ({
  ...line,
  route: routeOf(line),
  quantity: line.quantity ?? suggestQuantity(line),
});

/** Adds, below line `index`, a step of the same medicine that still needs its dose. */
export function withStepAfter(lines, index) {
  const step = { ...lines[index], dose: '', quantity: null, instructions: '', follows_previous: true };
  return [...lines.slice(0, index + 1), step, ...lines.slice(index + 1)];
}

/** When a taper loses its first step, the next one starts at once, and not after an unrelated line. */
export const withoutLine = (lines, index) =>
  lines
    .map((line, at) =>
      at === index + 1 && !lines[index].follows_previous ? { ...line, follows_previous: false } : line,
    )
    .filter((line, at) => at !== index);

export const toValues = ({ diagnosis = '', items = [] } = {}) => ({
  diagnosis,
  items: items.length > 0 ? items.map(toLine) : [BLANK_LINE],
});

export const toContent = ({ diagnosis, items }) => ({ diagnosis, items: items.map(toItem) });
