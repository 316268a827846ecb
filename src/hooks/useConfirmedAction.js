import {useErrorToast} from '@hooks/useErrorToast';
import {useConfirm} from '@providers/ConfirmProvider';

/**
 * Returns a function that shows a ConfirmSheet, runs `action` if the user
 * confirms, and shows a toast if `action` fails.
 */
export function useConfirmedAction() {
  const requestConfirmation = useConfirm();
  const showErrorToast = useErrorToast();

  return async function runConfirmedAction(sheetProps, action) {
    if (await requestConfirmation(sheetProps)) {
      try {
        await action();
      } catch (error) {
        showErrorToast(error);
      }
    }
  };
}
