import {useAdminList, useDeleteMutation, useSaveMutation} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['AssociateResponse']} Associate */

/** @param {import('./schema').operations['get_associates']['parameters']['query']} query */
export function useAssociates(query) {
  return useAdminList('/associates', query);
}

export function useSaveAssociate() {
  return useSaveMutation('/associates', 'associate_id');
}

export function useDeleteAssociate() {
  return useDeleteMutation('/associates', 'associate_id');
}
