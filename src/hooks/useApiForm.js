import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormik} from 'formik';
import {getErrorMessage} from '@utils/getErrorMessage';

/**
 * A Formik form whose onSubmit calls the API. A refusal keeps the values, and
 * shows beside its field or as `submitError`.
 *
 * @param {object} options Formik's options, plus:
 * @param {Record<string, string>} [options.fieldsByErrorCode] Such as {badge_in_use: 'badgeId'}.
 * @param {(error: import('@api/ApiError').ApiError) => string | undefined} [options.describeError]
 *   Returns a message that replaces the default one for the error's code.
 */
export function useApiForm({
  onSubmit,
  fieldsByErrorCode = {},
  describeError,
  ...formikOptions
}) {
  const {t} = useTranslation();
  const [serverErrors, setServerErrors] = useState({});
  const [submitError, setSubmitError] = useState(null);

  function showError(error, values) {
    const message = describeError?.(error) ?? getErrorMessage(t, error);
    const invalidNames = Object.keys(error.fieldErrors ?? {}).filter(
      name => name in values,
    );
    if (error.code in fieldsByErrorCode) {
      setServerErrors({[fieldsByErrorCode[error.code]]: message});
    } else if (invalidNames.length > 0) {
      const entries = invalidNames.map(name => [name, t('validation.invalid')]);
      setServerErrors(Object.fromEntries(entries));
    } else {
      setSubmitError(message);
    }
  }

  const formik = useFormik({
    ...formikOptions,
    async onSubmit(values, helpers) {
      setServerErrors({});
      setSubmitError(null);
      try {
        await onSubmit(values, helpers);
      } catch (error) {
        showError(error, values);
      }
    },
  });

  /** Returns the props that bind any component in components/inputs to a field. */
  function getInputProps(name) {
    const isErrorVisible = formik.submitCount > 0;
    return {
      value: formik.values[name],
      error:
        serverErrors[name] ?? (isErrorVisible ? formik.errors[name] : null),
      onChange(value) {
        setServerErrors(errors => ({...errors, [name]: undefined}));
        formik.setFieldValue(name, value);
      },
    };
  }

  function submitForm() {
    if (!formik.isSubmitting) {
      formik.submitForm();
    }
  }

  return {...formik, submitForm, submitError, getInputProps};
}
