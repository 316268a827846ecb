import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useMutation} from '@tanstack/react-query';
import {useServices} from '@providers/ServicesProvider';
import {saveSession, selectAdmin} from '@store/sessionSlice';
import {
  useAdminList,
  useAdminMutation,
  useAdminQuery,
  useDeleteMutation,
  useSaveMutation,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['AdminResponse']} Admin */

/**
 * Returns the signed-in administrator. An owner can change the role after
 * sign-in, so the session's copy applies only until the server answers.
 *
 * @returns {Admin | undefined}
 */
export function useAccount() {
  const sessionAdmin = useSelector(selectAdmin);
  return useAdminQuery('/account').data ?? sessionAdmin;
}

export function useAdmins() {
  return useAdminList('/admins');
}

export function useSaveAdmin() {
  return useSaveMutation('/admins', 'admin_id');
}

export function useDeleteAdmin() {
  return useDeleteMutation('/admins', 'admin_id');
}

export function useChangePassword() {
  return useAdminMutation((sendAdminRequest, body) =>
    sendAdminRequest('POST', '/account/password', {body}),
  );
}

/** Emails a code, in the app's language, to the address that is the mutation's variable. */
export function useSendResetCode() {
  const {sendRequest} = useServices();
  const {language} = useTranslation().i18n;
  return useMutation({
    mutationFn: email =>
      sendRequest('POST', '/auth/reset-codes', {body: {email, language}}),
  });
}

/** Sets a new password with an emailed code, and signs in. */
export function useResetPassword() {
  const {sendRequest} = useServices();
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: body => sendRequest('POST', '/auth/password-resets', {body}),
    onSuccess: session => dispatch(saveSession(session)),
  });
}
