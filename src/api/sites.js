import {
  useCompleteAdminList,
  useDeleteMutation,
  useSaveMutation,
} from './queryHooks';

export function useSites() {
  return useCompleteAdminList('/sites');
}

export function useSaveSite() {
  return useSaveMutation('/sites', 'site_id');
}

export function useDeleteSite() {
  return useDeleteMutation('/sites', 'site_id');
}
