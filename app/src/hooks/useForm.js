import { setIn, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { toFailure } from '@api/failure';
import { describeRefusal, validate } from '#rules/validation.js';

const nest = fields =>
  Object.entries(fields).reduce((errors, [path, message]) => setIn(errors, path, message), {});

/**
 * A Formik form that is checked by a schema from rules/, the same one that the server uses.
 * `onSubmit` gets the schema's output. What it throws becomes `form.status`, and its fields' messages.
 */
export function useForm({ schema, initialValues, toRequest = values => values, onSubmit, ...options }) {
  const { i18n } = useTranslation();
  const check = values => validate(schema, toRequest(values));

  return useFormik({
    initialValues,
    validate(values) {
      const { refusal } = check(values);
      return refusal ? nest(describeRefusal(refusal, i18n.language).fields) : {};
    },
    async onSubmit(values, form) {
      form.setStatus(undefined);
      try {
        await onSubmit(check(values).value, form);
      } catch (error) {
        const failure = toFailure(error);
        form.setStatus(failure);
        form.setErrors(nest(failure.fields ?? {}));
      }
    },
    ...options,
  });
}
