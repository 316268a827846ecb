import {useTranslation} from 'react-i18next';
import {isConnectionError} from '@api/ApiError';
import {Button} from '@components/buttons/Button';
import {getErrorMessage} from '@utils/getErrorMessage';
import {EmptyState} from './EmptyState';

/** `title` names what failed, unless `error` is a connection error. */
export function ErrorState({error, title, onRetry, children}) {
  const {t} = useTranslation();
  const props = isConnectionError(error)
    ? {
        icon: 'cloud-off-outline',
        tone: 'warning',
        title: t('errors.no_connection'),
        message: t('common.checkConnection'),
      }
    : {
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: title ?? t('common.loadFailed'),
        message: getErrorMessage(t, error),
      };
  return (
    <EmptyState {...props}>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
