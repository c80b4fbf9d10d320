import { readdirSync, readFileSync } from 'node:fs';

const entriesOf = (texts, prefix) =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

/** All of a language's wording, by keys such as `account:reset.title`. */
export function textsIn(language) {
  const folder = new URL(`../../app/src/assets/locale/${language}/`, import.meta.url);
  return Object.fromEntries(
    readdirSync(folder)
      .filter(file => file.endsWith('.json'))
      .flatMap(file =>
        entriesOf(JSON.parse(readFileSync(new URL(file, folder))), file.replace('.json', ':')),
      ),
  );
}
