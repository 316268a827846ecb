import {useTranslation} from 'react-i18next';
import {useToast} from '@providers/ToastProvider';
import {getErrorMessage} from '@utils/getErrorMessage';

/** Returns a function that shows the message of an ApiError as a toast. */
export function useErrorToast() {
  const {t} = useTranslation();
  const showToast = useToast();
  return error => showToast(getErrorMessage(t, error), 'danger');
}
