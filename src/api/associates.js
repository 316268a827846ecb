import {
  useAdminList,
  useAdminMutation,
  useAdminQuery,
  useDeleteMutation,
  useSaveMutation,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['AssociateResponse']} Associate */

/** @param {import('./schema').operations['get_associates']['parameters']['query']} query */
export function useAssociates(query) {
  return useAdminList('/associates', query);
}

/** Returns the latest version of an associate that another query has loaded. */
export function useLatestAssociate(associate) {
  const params = {path: {associate_id: associate.id}};
  return (
    useAdminQuery('/associates/{associate_id}', params, {staleTime: 0}).data ??
    associate
  );
}

export function useSaveAssociate() {
  return useSaveMutation('/associates', 'associate_id');
}

export function useDeleteAssociate() {
  return useDeleteMutation('/associates', 'associate_id');
}

export function useRevokeQrCode() {
  return useAdminMutation((sendAdminRequest, associateId) =>
    sendAdminRequest('POST', '/associates/{associate_id}/qr/revoke', {
      params: {path: {associate_id: associateId}},
    }),
  );
}
