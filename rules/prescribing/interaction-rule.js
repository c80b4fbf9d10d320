/**
 * A rule fires when one drug has a class of `between` and the other a class of `and`. In `more`:
 * - `washoutDays`: the wait after stopping a drug that has none of its own in the formulary.
 * - `unless`: the graver rules that make this one redundant.
 * - `except`: two classes that are meant to be given together.
 */
export const serious = (id, between, and, en, ar, more = {}) => ({
  id,
  between: between.split(' '),
  and: and.split(' '),
  serious: true,
  en,
  ar,
  washoutDays: more.washoutDays,
  unless: more.unless?.split(' ') ?? [],
  except: more.except?.split(' '),
});

export const caution = (...rule) => ({ ...serious(...rule), serious: false });
