import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormik} from 'formik';
import {isConnectionError} from '@api/ApiError';
import {useToast} from '@providers/ToastProvider';
import {getErrorMessage} from '@utils/getErrorMessage';

/**
 * A Formik form whose onSubmit calls the API. A refusal keeps the values, and
 * shows beside its field or as `submitError`, or in a toast if the user has left.
 * An edit clears `submitError`. `isServerUnavailable` is true if that error is a
 * connection failure or a 5xx response, whose message does not name the outcome.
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
  const showToast = useToast();
  const isMountedRef = useRef(false);
  const [serverErrors, setServerErrors] = useState({});
  const [submitFailure, setSubmitFailure] = useState(null);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showError(error, values) {
    const message = describeError?.(error) ?? getErrorMessage(t, error);
    const invalidNames = Object.keys(error.fieldErrors ?? {}).filter(
      name => name in values,
    );
    if (!isMountedRef.current) {
      showToast(t('common.notSaved', {message}), 'danger');
    } else if (error.code in fieldsByErrorCode) {
      setServerErrors({[fieldsByErrorCode[error.code]]: message});
    } else if (invalidNames.length > 0) {
      const entries = invalidNames.map(name => [name, t('validation.invalid')]);
      setServerErrors(Object.fromEntries(entries));
    } else {
      const isServerUnavailable =
        isConnectionError(error) || error.status >= 500;
      setSubmitFailure({message, isServerUnavailable});
    }
  }

  const formik = useFormik({
    ...formikOptions,
    async onSubmit(values, helpers) {
      setServerErrors({});
      setSubmitFailure(null);
      try {
        await onSubmit(values, helpers);
      } catch (error) {
        showError(error, values);
      }
    },
  });

  useEffect(() => setSubmitFailure(null), [formik.values]);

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

  const hasFieldErrors =
    (formik.submitCount > 0 && !formik.isValid) ||
    Object.values(serverErrors).some(Boolean);

  return {
    ...formik,
    submitForm,
    submitError: submitFailure?.message ?? null,
    isServerUnavailable: Boolean(submitFailure?.isServerUnavailable),
    hasFieldErrors,
    getInputProps,
  };
}
