import {useTranslation} from 'react-i18next';
import {useConfirm} from '@providers/ConfirmProvider';
import {useToast} from '@providers/ToastProvider';
import {getErrorMessage} from '@utils/getErrorMessage';

/**
 * Returns a function that shows a ConfirmSheet, runs `action` if the user
 * confirms, and shows a toast if `action` fails.
 */
export function useConfirmedAction() {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return async function runConfirmedAction(sheetProps, action) {
    if (await requestConfirmation(sheetProps)) {
      try {
        await action();
      } catch (error) {
        showToast(getErrorMessage(t, error), 'danger');
      }
    }
  };
}
