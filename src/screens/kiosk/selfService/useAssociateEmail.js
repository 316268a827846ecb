import {useTranslation} from 'react-i18next';
import {useEmailRequest} from '@api/kiosk';

/**
 * Returns the `request` prop of an EmailButton.
 *
 * @param {'schedule' | 'qrCode'} kind
 */
export function useAssociateEmail({id, hasEmail}, kind) {
  const {language} = useTranslation().i18n;
  const request = useEmailRequest({associateId: id, kind, language});
  return {...request, kind, hasEmail};
}
