import {useMutation} from '@tanstack/react-query';
import {useServices} from '@providers/ServicesProvider';
import {useShareDownload} from './downloads';
import {useAdminQuery} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['ExportResponse']} Export */

const POLL_INTERVAL_MS = 500;
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

const buildExportParams = exportId => ({path: {export_id: exportId}});

/** @param {Export | undefined} fileExport */
export function isExportPending(fileExport) {
  return ['queued', 'running'].includes(fileExport?.status);
}

export function useCreateExport() {
  const {sendAdminRequest} = useServices();
  return useMutation({
    mutationFn: body => sendAdminRequest('POST', '/exports', {body}),
  });
}

/** Polls an export from useCreateExport until it is ready or has failed. */
export function useExportProgress(createdExport) {
  return useAdminQuery(
    '/exports/{export_id}',
    buildExportParams(createdExport?.id),
    {
      enabled: Boolean(createdExport),
      initialData: createdExport,
      refetchInterval: ({state}) =>
        isExportPending(state.data) && POLL_INTERVAL_MS,
    },
  );
}

export function useShareExport() {
  const {mutate, isPending} = useShareDownload();
  const shareExport = ({id, filename}) =>
    mutate({
      path: '/exports/{export_id}/file',
      params: buildExportParams(id),
      filename,
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
  return {shareExport, isSharing: isPending};
}
