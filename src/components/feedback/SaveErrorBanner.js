import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

/** Shows the `submitError` of a form from useApiForm that saves a record. */
export function SaveErrorBanner({form}) {
  const {t} = useTranslation();
  const {submitError, isServerUnavailable} = form;
  if (!submitError) {
    return null;
  }
  const message = isServerUnavailable
    ? t('common.notSaved', {message: submitError})
    : submitError;
  return <Banner tone="danger" message={message} />;
}
