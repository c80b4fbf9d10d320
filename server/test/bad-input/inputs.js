// Makes a valid input from a request schema, and lists the ways to spoil one field of it.
import { ODD_CURSORS, ODD_VALUES } from './odd-values.js';

const PLAIN_VALUES = [1, 30, 20_000, true, 'Plain words', 'SAR', 'Asia/Riyadh', '2040-06-15', '2040-06'];

/** The schema beneath defaults, tidying and transforms. */
function coreOf(schema) {
  const { type, innerType, in: input, out } = schema.def;
  if (type === 'pipe') return coreOf(input.def.type === 'transform' ? out : input);
  return innerType ? coreOf(innerType) : schema;
}

const accepts = (schema, value) => schema.safeParse(value).success;

/** `known` holds values by field name, such as the ids of real records. */
export function validInput(schema, known, name) {
  const { shape, element, options } = coreOf(schema);
  if (name in known && accepts(schema, known[name])) return known[name];
  if (element) return [validInput(element, known)];
  if (!shape) return [...(options ?? []), ...PLAIN_VALUES].find(value => accepts(schema, value));
  return Object.fromEntries(
    Object.entries(shape).map(([key, field]) => [key, validInput(field, known, key)]),
  );
}

function fieldsOf(schema, path = []) {
  const { shape, element } = coreOf(schema);
  const children = Object.entries(element ? [element] : (shape ?? {}));
  return children.flatMap(([key, field]) => [
    { path: [...path, key], field },
    ...fieldsOf(field, [...path, key]),
  ]);
}

/** For each field, `count` odd values that get past its validation, and one that does not. */
export const spoilings = (schema, chance, count) =>
  fieldsOf(schema).flatMap(({ path, field }) => {
    const values = path[0] === 'cursor' ? ODD_CURSORS : ODD_VALUES;
    const passing = values.filter(value => accepts(field, value));
    const failing = values.filter(value => !passing.includes(value));
    return [...chance.some(passing, count), ...chance.some(failing, 1)].map(value => ({ path, value }));
  });

export function spoil(input, { path: [key, ...rest], value }) {
  if (key === undefined) return input;
  const spoiled = rest.length > 0 ? spoil(input[key] ?? {}, { path: rest, value }) : value;
  return Object.assign(structuredClone(input), { [key]: spoiled });
}
