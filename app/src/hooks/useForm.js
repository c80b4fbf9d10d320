import { setIn, useFormik } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '@api/failure';
import { describeRefusal, validate } from '#rules/validation.js';

const nest = fields =>
  Object.entries(fields).reduce((errors, [path, message]) => setIn(errors, path, message), {});

/**
 * A Formik form that is checked by a schema from rules/, the same one that the server uses.
 * `onSubmit` gets the schema's output. What it throws becomes `form.status`, and its fields' messages.
 */
export function useForm({
  schema,
  initialValues,
  toRequest = values => values,
  onSubmit,
  validateOnChange = true,
  ...options
}) {
  const { i18n } = useTranslation();
  const check = values => validate(schema, toRequest(values));

  function errorsOf(values) {
    const { refusal } = check(values);
    return refusal ? nest(describeRefusal(refusal, i18n.language).fields) : {};
  }

  const form = useFormik({
    initialValues,
    validate: errorsOf,
    validateOnChange: false,
    async onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      try {
        await onSubmit(check(values).value, helpers);
      } catch (error) {
        const failure = toFailure(error);
        helpers.setStatus(failure);
        helpers.setErrors(nest(failure.fields ?? {}));
      }
    },
    ...options,
  });

  // Formik's own check renders the form a second time at every key. This renders only if an error changed.
  const recheck = useEffectEvent(values => form.setErrors(errorsOf(values)));
  useEffect(() => {
    if (validateOnChange) recheck(form.values);
  }, [validateOnChange, form.values]);
  return form;
}
