import { useState } from 'react';
import { accountApi } from '@/data/api/account';
import { newRequestId } from '@/data/api/request-id';
import { refreshAccount } from '@/data/realtime/sync';
import { beginSession, endSession, updateAccount } from '@/data/session';
import { useWrite } from '@/hooks/use-write';
import { useQueue } from '@/stores/queue';
import { currentOwner, useSession } from '@/stores/session';
import { deviceTimeZone } from '@/utils/dates';

/** Every try from one form has one requestId, so the server knows if an earlier one got through. */
function useOneRequest(send) {
  const [requestId, setRequestId] = useState(newRequestId);
  return (fields) =>
    send({ ...fields, requestId }).catch((error) => {
      if (error.code === 'request_reused') setRequestId(newRequestId());
      throw error;
    });
}

const useEntry = (enter) =>
  useWrite(async (fields) => {
    const serverUrl = fields.serverUrl ?? useSession.getState().serverUrl;
    await beginSession({ ...(await enter({ ...fields, serverUrl })), serverUrl });
  });

export const useSignIn = () => useEntry(accountApi.signIn);

export const useJoin = () => useEntry(useOneRequest(accountApi.join));

export const useResetPassword = () => useEntry(useOneRequest(accountApi.resetPassword));

const signUpInDeviceZone = (fields) =>
  accountApi.signUp({ ...fields, timeZone: deviceTimeZone() }).catch((error) => {
    // The form has no field to correct a zone that the server refuses, so it starts on UTC.
    if (error.fields?.timeZone) return accountApi.signUp(fields);
    throw error;
  });

export const useSignUp = () => useEntry(useOneRequest(signUpInDeviceZone));

export const useSignOut = () =>
  useWrite(() => {
    // A shared phone must be wiped at once, also with no network; an unused token expires.
    accountApi.signOut().catch(() => {});
    return endSession(currentOwner());
  });

export const useUnsentCount = () =>
  useQueue(({ items }) => items.filter(({ ticketId }) => ticketId).length);

export const useUpdateProfile = () =>
  useWrite(accountApi.update, { onSuccess: (member) => updateAccount({ member }) });

export const useChangePassword = () => useWrite(useOneRequest(accountApi.update));

export const useUpdateOrganisation = () =>
  useWrite(accountApi.updateOrganisation, { onSuccess: refreshAccount });

const useDeletion = (remove) =>
  useWrite(async (confirmation) => {
    // The server also closes the socket, which can end the session before this reply is read.
    const owner = currentOwner();
    await remove(confirmation);
    await endSession(owner);
  });

export const useDeleteAccount = () => useDeletion(accountApi.remove);

export const useDeleteOrganisation = () => useDeletion(accountApi.removeOrganisation);
