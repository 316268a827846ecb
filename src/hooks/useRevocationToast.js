import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useToast} from '@providers/ToastProvider';
import {selectWasRevoked} from '@store/sessionSlice';

/** Tells the administrator when the server has ended their session. */
export function useRevocationToast() {
  const {t} = useTranslation();
  const showToast = useToast();
  const wasRevoked = useSelector(selectWasRevoked);
  const showMessage = useEffectEvent(() =>
    showToast(t('errors.session_revoked'), 'info'),
  );

  useEffect(() => {
    if (wasRevoked) {
      showMessage();
    }
  }, [wasRevoked]);
}
