import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {getErrorMessage} from '@utils/getErrorMessage';
import {readDataUrl} from '@utils/readDataUrl';

/**
 * Downloads a file and opens the share sheet with it; a failure shows a toast.
 * The variables are `path`, `filename` and the options of the request.
 */
export function useShareDownload() {
  const {t} = useTranslation();
  const showToast = useToast();
  const {sendAdminRequest, adapters} = useServices();
  return useMutation({
    async mutationFn({path, filename, ...options}) {
      const blob = await sendAdminRequest('GET', path, {
        ...options,
        parseAs: 'blob',
      });
      const [, base64] = (await readDataUrl(blob)).split(',');
      const [mimeType] = blob.type.split(';');
      await adapters.shareFile({filename, mimeType, base64});
    },
    onError: error => showToast(getErrorMessage(t, error), 'danger'),
  });
}
