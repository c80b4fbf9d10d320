/** A "no" that a person can read, in either language. */
export class Refusal extends Error {
  constructor(code, wording, values) {
    super(code);
    this.code = code;
    this.status = wording.status ?? 422;
    this.wording = wording;
    this.values = values;
    this.extra = {};
  }

  textIn(language) {
    const text = this.wording[language];
    return typeof text === 'function' ? text(this.values) : text;
  }

  /** Names the field that the message belongs beside. */
  at(field) {
    this.field = field;
    return this;
  }

  /** Adds data to the reply's `error` object. */
  with(extra) {
    this.extra = extra;
    return this;
  }
}

/**
 * Turns `{code: {status, en, ar}}` into `{code: values => Refusal}`.
 * A text is a string, or a function of the values. The status defaults to 422.
 */
export const defineRefusals = wordings =>
  Object.fromEntries(
    Object.entries(wordings).map(([code, wording]) => [code, values => new Refusal(code, wording, values)]),
  );
