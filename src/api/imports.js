import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServices} from '@providers/ServicesProvider';
import {ApiError} from './ApiError';
import {useShareDownload} from './downloads';
import {useAdminMutation} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['ImportResponse']} ImportResult */

const MAX_FILE_BYTES = 10 * 1024 * 1024;
// Covers the upload of the largest file over a mobile connection.
const IMPORT_TIMEOUT_MS = 120_000;

/**
 * @param {import('@providers/adapters').PickedDocument} file
 * @returns {Promise<ImportResult>}
 */
async function sendImport(sendAdminRequest, file, dryRun) {
  // The server closes the connection on an oversized upload, which would read as "No connection".
  if (file.size > MAX_FILE_BYTES) {
    throw new ApiError(413, {
      code: 'import_too_large',
      message: `file.size must be at most ${MAX_FILE_BYTES}, got ${file.size}`,
    });
  }
  const body = new FormData();
  body.append('file', file.formValue);
  return sendAdminRequest('POST', '/associates/import', {
    params: {query: {dryRun}},
    body,
    timeoutMs: IMPORT_TIMEOUT_MS,
  });
}

/** A mutation, not a query, so that invalidations do not upload the file again. */
export function usePreviewImport() {
  const {sendAdminRequest} = useServices();
  return useMutation({
    mutationFn: file => sendImport(sendAdminRequest, file, true),
  });
}

export function useImportAssociates() {
  return useAdminMutation((sendAdminRequest, file) =>
    sendImport(sendAdminRequest, file, false),
  );
}

export function useShareImportTemplate() {
  const {t, i18n} = useTranslation();
  const {mutate, isPending} = useShareDownload();
  const shareTemplate = () =>
    mutate({
      path: '/associates/import-template',
      params: {query: {language: i18n.language}},
      filename: t('importing.intro.templateFilename'),
    });
  return {shareTemplate, isSharing: isPending};
}
