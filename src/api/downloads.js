import {useMutation} from '@tanstack/react-query';
import {useErrorToast} from '@hooks/useErrorToast';
import {useServices} from '@providers/ServicesProvider';
import {readDataUrl} from '@utils/readDataUrl';

// On Android, the Blob of a response has no type.
const MIME_TYPES_BY_EXTENSION = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/**
 * Downloads a file and opens the share sheet with it; a failure shows a toast.
 * The variables are `path`, `filename` and the options of the request.
 */
export function useShareDownload() {
  const showErrorToast = useErrorToast();
  const {sendAdminRequest, adapters} = useServices();
  return useMutation({
    async mutationFn({path, filename, ...options}) {
      const blob = await sendAdminRequest('GET', path, {
        ...options,
        parseAs: 'blob',
      });
      const [, base64] = (await readDataUrl(blob)).split(',');
      const mimeType = MIME_TYPES_BY_EXTENSION[filename.split('.').pop()];
      await adapters.shareFile({filename, mimeType, base64});
    },
    onError: showErrorToast,
  });
}
